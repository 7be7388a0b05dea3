export const BUSINESS_JET_PAGES = {
    LEGS: [
        `
{c: $STATE LEGS}|{cs:1/2 }
|{c:SEQUENCE}
{c:KTEB}|{g:AUTO}{s:/INHIBIT}
{m: 240°    4.5NM}
{m:WENTZ}|{gs:---/ 1500 }
 280°    6.1NM
RUUDY|{gs:200/ 2000 }
 262°     23NM
LANNA|{gs:---/-----}
 251°     58NM
PTW|{gs:---/FL240A}
{c:------------------------}
<MENU|FPLN>`,
        `
{c: $STATE LEGS}|{cs:2/2 }
 232°     96NM
EMI|{gs:---/FL410 }
 214°    412NM
SAV|{gs:---/-----}
 186°    198NM
OMN|{gs:---/FL240B}
 164°     87NM
FRWAY|{gs:250/ 8000 }
 158°     34NM
KPBI|{gs:---/   20 }
{c:------------------------}
<MENU|FPLN>`,
    ],
    RTE: [
        `
{c: $STATE FPLN}|{cs:1/1 }
{c: ORIGIN}|{c:DIST}|{c:DEST}
KTEB|{s:918}|KPBI
{c: ROUTE}|{c:ALTN}
----------|KFLL
|{c:ORIG RWY}
|RW24
{c: VIA}|{c:TO}
{m:RUUDY6}|{m:LANNA}
{c:----------------}|{c:FLT NO}
|N650LS

<MENU|LEGS>`,
    ],
    MENU: [
        `
|{c:INDEX}|{cs:1/1 }

<LEGS|FPLN>

<NAV RADIO|PROGRESS>






{c:------------------------}
<DISPLAY TEST`,
    ],
};
