export const BOEING_NAVIGATION_PAGES = {
    DEP_ARR: [
        `
|KSFO DEPARTURES|{s:1/1 }
 SIDS|RUNWAYS
SSTIK5 {gs:<ACT>}|{gs:<ACT>} 01L
 TRANS
EBAYE {gs:<ACT>}|01R

CISKO|10L

KAYEX|28L

SUSEY|28R
------------------------
<MENU|RTE>`,
    ],
    HOLD: [
        `
 $STATE RTE HOLD|{s:1/1 }
 FIX|SPD/TGT ALT
SYMON|{s:230}/12000
 QUAD/RADIAL|FIX ETA
NW/298°|{s:1724.6Z}
 INBD CRS/DIR|EFC TIME
118°/R TURN|----Z
 LEG TIME|HOLD AVAIL
1.0{s:MIN}|{s:0+52}
 LEG DIST|BEST SPEED
--.-{s:NM}|{s:221KT}
------------------------
<LEGS`,
    ],
    FIX: [
        `
|FIX INFO|{s:1/1 }
 FIX|RAD/DIS FR
OSI|{s:341/ 14}
RAD/DIS  ETA   DTG|ALT
{g:090}/{s: 12 1645.2   17}|{s:9400}

---

---

ABM

<LEGS`,
    ],
    N1_LIMIT: [
        `
|N1 LIMIT|{s:1/1 }
 SEL/OAT|26K N1
---/ +15°C|{s:98.6/ 98.6}
 26K
TO {gs:<ACT>}|{gs:<SEL>} CLB
 24K DERATE
TO-1|CLB-1
 22K DERATE
TO-2|CLB-2


------------------------
<PERF INIT|LEGS>`,
    ],
    NAV_RAD: [
        `
|NAV RADIO|
 VOR L|VOR R
{g:115.80}{s:A}{g:SFO}|{g:OSI}{s:A}{g:113.90}
 CRS|RADIAL|CRS
---|{s:182  341}|---
 ADF L|ADF R
{c:379.0}|----.-
 ILS
108.50/251°


 PRESELECT|PRESELECT
------|------`,
    ],
};
