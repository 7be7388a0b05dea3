const COLUMN_COUNT = 16;

/** Outside letter mode, these letter keys select a page. */
const PAGE_BY_KEY_ID = {
    A: ['PRESENT POS  1/2', 'N  52°30.0', 'W 020°45.6', 'GS 487  TK 268°'],
    B: ['COURSE       1/1', 'DTK 268° HDG 271', 'XTK R 1.5 NM', 'WIND 285°/064'],
    C: ['LEG          1/1', 'FR 02  5320N', 'TO 03  5230N', '302 NM  37.2 MIN'],
    H: ['WAYPOINT 03', '5230N', 'N  52°00.0', 'W 030°00.0'],
    I: ['FLIGHT PLAN  1/1', '02 5320N', '03 5230N', '04 5140N'],
    J: ['DIRECT TO', 'FR PPOS', 'TO 03  5230N', '268°  302 NM'],
    O: ['DATA         1/1', 'TAS 478', 'ALT 35000', 'GMT 14:32:10'],
    V: ['STATUS       1/1', 'MODE NAV', 'ALIGN COMPLETE', 'NO MALFUNCTION'],
};

/** Outside letter mode, these letter keys type a digit. */
const DIGIT_BY_KEY_ID = {E: '1', F: '2', G: '3', L: '4', M: '5', N: '6', S: '7', T: '8', U: '9', 0: '0'};

/** A Litton LTN-92: pages of four rows above an entry row. ENT writes the entry to the page's second row. */
export function createLtn92Unit() {
    const pages = {...PAGE_BY_KEY_ID};
    let pageKeyId = 'A';
    let entry = '';
    let isLetterMode = false;
    let isHolding = false;

    function typeCharacter(character) {
        entry = (entry + character).slice(0, COLUMN_COUNT - 2);
    }

    return {
        pressKey(keyId) {
            if (keyId === 'A_N') {
                isLetterMode = !isLetterMode;
            } else if (keyId === 'HLD') {
                isHolding = !isHolding;
            } else if (keyId === 'CLR') {
                entry = entry.slice(0, -1);
            } else if (keyId === 'ENT' && entry !== '') {
                pages[pageKeyId] = pages[pageKeyId].with(1, entry);
                entry = '';
            } else if (isLetterMode && /^[A-Z]$/.test(keyId)) {
                typeCharacter(keyId);
            } else if (keyId in DIGIT_BY_KEY_ID) {
                typeCharacter(DIGIT_BY_KEY_ID[keyId]);
            } else if (keyId in pages) {
                pageKeyId = keyId;
            }
        },
        getFrame: () => ({
            kind: 'ins',
            left: '',
            right: '',
            wptDisplay: 23,
            lamps: {alert: false, battery: false, warn: false, offset: false, hold: isHolding},
            rows: [...pages[pageKeyId], entry.padEnd(COLUMN_COUNT - 1) + (isLetterMode ? 'A' : 'N')],
        }),
    };
}
