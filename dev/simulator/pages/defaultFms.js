export const DEFAULT_FMS_PAGES = {
    RTE: [
        `
|{c:$STATE FPLN}|{cs:1/1 }
{c: ORIGIN}|{c:DEST }
KSEA|KPDX
{c: CO ROUTE}
----------
|{c:FLT NO }
|--------
{c: VIA}|{c:TO }
DIRECT|{m:OLM}

V165|UBG
{c:------------------------}
<MENU|LEGS>`,
    ],
    MENU: [
        `
|{c:INDEX}|{cs:1/1 }

<FPLN|LEGS>

<NAV RADIO|PROGRESS>






{c:------------------------}
<DISPLAY TEST`,
    ],
};
