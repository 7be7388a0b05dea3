import {COLUMN_COUNT, renderPage, splitRows, stripMarkup} from './pageMarkup';
import {PAGE_ID_BY_PROMPT} from './pageSets';

const CHARACTER_BY_KEY_ID = {DOT: '.', SLASH: '/', SP: ' ', MINUS: '-', PLUS: '+', OVFY: 'Δ'};
const PAGE_STEP_BY_KEY_ID = {NEXT_PAGE: 1, DOWN: 1, PREV_PAGE: -1, UP: -1};
const LINE_SELECT_KEY_IDS = ['L', 'R'].flatMap((side) => [1, 2, 3, 4, 5, 6].map((line) => side + line));
const MAX_FIELD_LENGTH = 11;
const CLEAR_ALL_HOLD_MS = 1000;

/** A CDU with a scratchpad, page keys, editable line-select fields and, where `pageSet` has one, an EXEC key. */
export function createCduUnit(pageSet) {
    let pageId = pageSet.startPageId;
    let pageIndex = 0;
    let scratchpad = '';
    let message = null;
    let activeEntries = {};
    let pendingEntries = {...pageSet.pendingEntries};

    const isModified = () => Object.keys(pendingEntries).length > 0;
    const getFieldId = (keyId) => `${pageId}/${pageIndex}/${keyId}`;
    const getRowIndex = (keyId) => 2 * Number(keyId[1]);
    const getSegmentIndex = (keyId, segments) => (keyId[0] === 'L' ? 0 : Math.max(1, segments.length - 1));

    function getFieldOverride(keyId, markup) {
        if (keyId === 'L6' && isModified() && pageSet.pages[pageId][pageIndex].includes('$STATE')) {
            return '<ERASE';
        }
        const fieldId = getFieldId(keyId);
        const margin = keyId[0] === 'R' && markup.endsWith(' ') ? ' ' : '';
        if (fieldId in pendingEntries) {
            return `{i:${pendingEntries[fieldId]}}${margin}`;
        }
        return fieldId in activeEntries ? activeEntries[fieldId] + margin : null;
    }

    function getPageSegments() {
        const rows = splitRows(pageSet.pages[pageId][pageIndex]).map((row) => row.split('|'));
        for (const keyId of LINE_SELECT_KEY_IDS) {
            const segments = rows[getRowIndex(keyId)];
            const segmentIndex = getSegmentIndex(keyId, segments);
            const markup = segments[segmentIndex] ?? '';
            segments[segmentIndex] = getFieldOverride(keyId, markup) ?? markup;
        }
        return rows;
    }

    function openPage(nextPageId) {
        if (Object.hasOwn(pageSet.pages, nextPageId)) {
            pageId = nextPageId;
            pageIndex = 0;
        } else {
            message = pageSet.inoperativeMessage;
        }
    }

    function enterScratchpad(keyId) {
        if (scratchpad.length > MAX_FIELD_LENGTH) {
            message = 'INVALID ENTRY';
            return;
        }
        (pageSet.hasExecKey ? pendingEntries : activeEntries)[getFieldId(keyId)] = scratchpad === 'DELETE' ? '-----' : scratchpad;
        scratchpad = '';
    }

    function selectLine(keyId) {
        const segments = getPageSegments()[getRowIndex(keyId)];
        const fieldText = stripMarkup(segments[getSegmentIndex(keyId, segments)]).trim();
        const prompt = fieldText.match(keyId[0] === 'L' ? /^<(.+)$/ : /^([^<]+)>$/)?.[1];
        if (prompt === 'ERASE') {
            pendingEntries = {};
        } else if (prompt) {
            openPage(PAGE_ID_BY_PROMPT[prompt]);
        } else if (scratchpad !== '') {
            enterScratchpad(keyId);
        } else if (/[A-Z0-9]/.test(fieldText)) {
            scratchpad = fieldText.split(/ {2,}| </)[0].replaceAll(' ', '');
        }
    }

    function typeCharacter(character) {
        message = null;
        scratchpad = (scratchpad + character).slice(0, COLUMN_COUNT - 2);
    }

    function toggleSign() {
        const nextSign = scratchpad.endsWith('-') ? '+' : '-';
        scratchpad = scratchpad.replace(/[+-]$/, '');
        typeCharacter(nextSign);
    }

    function clearCharacter() {
        if (message === null) {
            scratchpad = scratchpad === 'DELETE' ? '' : scratchpad.slice(0, -1);
        }
        message = null;
    }

    function executeModification() {
        activeEntries = {...activeEntries, ...pendingEntries};
        pendingEntries = {};
    }

    const actionByKeyId = {
        CLR: clearCharacter,
        DEL: () => (scratchpad ||= 'DELETE'),
        EXEC: executeModification,
        PLUS_MINUS: toggleSign,
    };

    function pressKey(keyId) {
        if (/^[A-Z0-9]$/.test(keyId) || keyId in CHARACTER_BY_KEY_ID) {
            typeCharacter(CHARACTER_BY_KEY_ID[keyId] ?? keyId);
        } else if (LINE_SELECT_KEY_IDS.includes(keyId)) {
            selectLine(keyId);
        } else if (keyId in PAGE_STEP_BY_KEY_ID) {
            const pageCount = pageSet.pages[pageId].length;
            pageIndex = (pageIndex + PAGE_STEP_BY_KEY_ID[keyId] + pageCount) % pageCount;
        } else if (keyId in actionByKeyId) {
            actionByKeyId[keyId]();
        } else {
            openPage(keyId);
        }
    }

    function getMarkupRows() {
        const [title, ...bodyRows] = getPageSegments().map((segments) => segments.join('|'));
        // A span cannot contain another one, so a colored title shows MOD without the inverse bar.
        const modifiedLabel = /\{[^}]*\$STATE/.test(title) ? 'MOD' : '{i:MOD}';
        const scratchpadText = message ?? scratchpad;
        return [
            title.replace('$STATE', isModified() ? modifiedLabel : 'ACT'),
            ...bodyRows,
            pageSet.hasScratchpadBrackets ? `{c:[}${scratchpadText}|{c:]}` : scratchpadText,
            ...(pageSet.hasMessageRow ? [isModified() ? '|{i:EXEC}' : ''] : []),
        ];
    }

    return {
        pressKey,
        releaseKey(keyId, heldMs) {
            if (keyId === 'CLR' && heldMs >= CLEAR_ALL_HOLD_MS) {
                scratchpad = '';
            }
        },
        getFrame: () => ({
            kind: 'cdu',
            ...renderPage(getMarkupRows(), {color: pageSet.color}),
            lamps: {exec: isModified(), msg: message !== null, dspy: false, fail: false, ofst: false},
        }),
    };
}
