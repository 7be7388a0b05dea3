export const AIRBUS_PAGES = {
    INIT_REF: [
        `
|INIT|←→
 CO RTE|FROM/TO  
{c:EDDFLEMD1}|{c:EDDF/LEMD}
ALTN/CO RTE|{a:INIT }
{c:LEVC/NONE}|{a:REQUEST*}
FLT NBR
{a:☐☐☐☐☐☐☐☐}|IRS INIT>

|WIND/TEMP>
COST INDEX|TROPO
{c:28}|{cs:36090}
CRZ FL/TEMP|GND TEMP
{c:FL360/}{cs:-56°}|{cs:12°}`,
        `
|INIT FUEL PRED|←→
TAXI|ZFW/ZFWCG
{cs:0.2}|{c:58.4/27.1}
TRIP /TIME|BLOCK
{gs:5.6/0214}|{a:☐☐.☐}
RTE RSV/%
{cs:0.3/}{c:5.0}
ALTN /TIME|TOW/   LW
{cs:1.3}{gs:/0031}|{gs:67.2/ 61.6}
FINAL/TIME|TRIP WIND
{cs:1.0/}{c:0030}|{c:HD018}
MIN DEST FOB|EXTRA/TIME
{cs:2.3}|{gs:0.6/0016}`,
    ],
    RTE: [
        `
{s: FROM}|{s:LS1138} ←→
         TIME|SPD/ALT   
{g:EDDF18   0000}|{g:142/   364}
 C178°   BRG178°|4NM   
DF158    {gs:0002}|{m:220}{gs:/  3400}
 ANEK9L  TRK198°|12     
{g:ROKIM}    {gs:0005}|{gs:250/ FL090}
 ANEK9L|19     
{g:ANEKI}    {gs:0009}|{gs:298/ FL172}
 Y163|27     
{y:NEKLO}    {ys:0013}|{ys:.78/ FL248}
 DEST    TIME|DIST  EFOB
LEMD32L  0214|812   3.2`,
    ],
    PERF: [
        `
|{g:TAKE OFF RWY 18}|
 V1  FLP RETR
{c:138}     F={g:147}
 VR  SLT RETR|TO SHIFT
{c:142}     S={g:191}|{s:[M]}{c:[  ]*}
 V2     CLEAN|FLAPS/THS
{a:☐☐☐}     O={g:213}|{c:1/UP0.8}
TRANS ALT|FLEX TO TEMP
{c:5000}|{c:58°}
THR RED/ACC|ENG OUT ACC
{cs:1860/1860}|{cs:1860}

<MENU|F-PLN>`,
    ],
    MENU: [
        `
|MCDU MENU|
|SELECT 
{g:<INIT}|F-PLN>

<PERF|NAV RADIO>







<DISPLAY TEST`,
    ],
};
