export const MD11_PAGES = {
    RTE: [
        `
|ACT F-PLN|{s:1/2→}
 FROM   ETE|SPD   ALT
KMEM36C|{s:---/}   341
 C360°
CHLDR   {s:0004}|250/ 10000
 DIRECT
ANSWA   {s:0011}|{s:338/ FL214}
 J41
(T/C)   {s:0019}|{s:.82/ FL330}
 J41
SGF     {s:0032}|{s:.82/     "}
 DEST   ETE|DIST
PANC07R {s:0641}|2747`,
        `
|ACT F-PLN|{s:2/2→}
 FROM  DIST|°C   WIND
KMEM36C|{s:+18 340/008}
 C360°
CHLDR   {s:  14}|{s:-02 310/024}
 DIRECT
ANSWA   {s:  42}|{s:-26 295/048}
 J41
(T/C)   {s:  61}|{s:-50 285/071}
 J41
SGF     {s:  98}|{s:-51 280/083}
 DEST  EFOB|DIST
PANC07R {s:24.8}|2747`,
    ],
    INIT_REF: [
        `
|F-PLN INIT|{s:1/1 }
 CO ROUTE|FROM/ TO 
MEMANC1|KMEM/PANC
 ALTN ROUTE|ALTN
----------|PAFA
 LAT ↑↓|LONG
N3502.5|W08958.6
 FLT NO
☐☐☐☐☐☐☐☐
 CRZ LEVELS
330/350/370/[ ]/[ ]/[ ]
 TEMP/WIND|CI
-50/HD042|60`,
    ],
    MENU: [
        `
|MENU|

<F-PLN|NAV RADIO>

<INIT







<DISPLAY TEST`,
    ],
};
