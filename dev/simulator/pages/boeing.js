export const BOEING_PAGES = {
    LEGS: [
        `
 $STATE RTE LEGS|{s:1/3 }
 182°     4.6NM
{m:SSTIK}|{m:250/ 5000A}
 168°     8.1NM
PORTE|{s:250}/10000B
 134°      31NM
SUSEY|{s:287/FL214 }
 139°      74NM
EBAYE|.780/FL330 
 138°      52NM
BURGL|{s:.785/FL350 }
------------------------
|RTE DATA>`,
        `
 $STATE RTE LEGS|{s:2/3 }
 131°      38NM
REBRG|{s:.785/FL350 }
 129°      21NM
MUPTT|280/FL290B
 126°      17NM
GRIPR|{s:280}/FL240A
 122°      14NM
IRNMN|280/FL190B
 118°     9.4NM
SYMON|{s:250}/12000A
------------------------
|RTE DATA>`,
        `
 $STATE RTE LEGS|{s:3/3 }
 109°      11NM
BAYST|240/ 9000 
 083°     7.2NM
DAHJR|210/ 6000 
 THEN
☐☐☐☐☐
-- ROUTE DISCONTINUITY -
JETSA|{s:170}/ 2200 
 251°     6.2NM
RW24R|{s:143}/  172 
------------------------
|RTE DATA>`,
    ],
    INIT_REF: [
        `
|PERF INIT|{s:1/1 }
 GW/CRZ CG|TRIP/CRZ ALT
148.2/{s:24.1%}|{s:FL370}/FL350
 PLAN/FUEL|CRZ WIND
---.-/{s:16.4}|285°/ 64
 ZFW|ISA DEV
131.8|---°C
 RESERVES|T/C OAT
☐☐.☐|---°C
 COST INDEX|TRANS ALT
35|18000
------------------------
<MENU|N1 LIMIT>`,
    ],
    RTE: [
        `
 $STATE RTE|{s:1/1 }
 ORIGIN|DEST
KSFO|KLAX
 CO ROUTE|FLT NO.
----------|LS1138
 RUNWAY
01L
 VIA|TO
SSTIK5|EBAYE

IRNMN2|DAHJR
------------------------
<LEGS|PERF INIT>`,
    ],
    CLB: [
        `
 $STATE ECON CLB|{s:1/1 }
 CRZ ALT|AT SSTIK
FL350|{m:250/ 5000A}
 TGT SPD|TO SSTIK
{m:287}/.780|{s:1642.5Z/ 5NM}
 SPD REST
250/10000
-----------|CLB N1
|{s:94.2/ 94.2%}

MAX RATE
------------------------
<LEGS|N1 LIMIT>`,
    ],
    CRZ: [
        `
 $STATE ECON CRZ|{s:1/1 }
 CRZ ALT OPT/MAX|STEP
FL350   {s:FL372/398}|-----
 TGT SPD|TO T/D
{m:.785}|{s:1711.8Z/163NM}
 TURB N1|ACTUAL WIND
{s:87.3/ 87.3%}|{s:285°/ 64}
 FUEL AT KLAX
{s:10.9}


------------------------
<LEGS|PROGRESS>`,
    ],
    DES: [
        `
 $STATE ECON PATH DES|{s:1/1 }
 E/D ALT|AT MUPTT
{s:172}|280/FL290B
 TGT SPD|TO T/D
.780/280|{s:1711.8Z/163NM}
 SPD REST|WPT/ALT
240/10000|{s:MUPTT/FL290}
|FPA V/B  V/S
|{s:0.0 1.3 1120}


------------------------
<LEGS|PROGRESS>`,
    ],
    PROG: [
        `
|LS1138 PROGRESS|{s:1/1 }
 FROM    ALT  ATA|FUEL
RW01L    {s:  13 1640Z}|{s:16.1}
 182°    DTG  ETA|FUEL
{m:SSTIK}    {s:  5  1642Z}|{s:15.8}
 168°
PORTE    {s: 13  1644Z}|{s:15.5}

KLAX     {s:318  1738Z}|{s:10.9}
 TO T/C|FUEL QTY
{s:1657Z/ 104NM}|{s:15.9}
 WIND
{s:285°/ 24}|LEGS>`,
    ],
    MENU: [
        `
|MENU|

<LEGS|PERF INIT>

<RTE|PROGRESS>

<NAV RADIO|N1 LIMIT>




------------------------
<DISPLAY TEST`,
    ],
};
