/** Cell ids in a key table that send no packet: the brightness rocker and a cap without a function. */
export const ROCKER_ID = 'BRT';
export const BLANK_ID = '_';

const LINE_SELECT_KEY_COUNT = 6;

/** Fields of the keys whose legend is not their id with a line break for each underscore. */
const SHARED_KEY_FIELDS = {
    DOT: {label: '•'},
    SLASH: {label: '/'},
    PLUS_MINUS: {label: '+/−'},
    PLUS: {label: '+'},
    MINUS: {label: '−'},
    UP: {label: '', icon: 'arrow-up'},
    DOWN: {label: '', icon: 'arrow-down'},
    OVFY: {icon: 'triangle-outline'},
    EXEC: {lamp: 'exec'},
    SEC_FPLN: {label: 'SEC\nF-PLN'},
    TO_APPR: {label: 'TO/\nAPPR'},
    AIRPORT: {label: 'AIR\nPORT'},
    [BLANK_ID]: {label: ''},
};

/**
 * Returns the cells of a key table, which has one string of space-separated ids per row.
 * The first cell is at `row` and `col` of the keypad's grid, and each cell spans `w` columns and `h` rows.
 */
export function createCells(table, {row = 0, col = 0, w = 1, h = 1, shape}) {
    return table.flatMap((ids, rowIndex) =>
        ids.split(' ').map((id, columnIndex) => ({
            id,
            label: id.replace('_', '\n'),
            row: row + rowIndex * h,
            col: col + columnIndex * w,
            w,
            h,
            shape,
            isHoldable: false,
            ...SHARED_KEY_FIELDS[id],
        })),
    );
}

/** Returns L1 to L6 and R1 to R6. Their `row` counts line-select keys from the top, and their `col` is 0 on the left and 1 on the right. */
export function createLineSelectKeys() {
    const table = Array.from({length: LINE_SELECT_KEY_COUNT}, (_, index) => `L${index + 1} R${index + 1}`);
    return createCells(table, {shape: 'lineSelect'});
}

/** Applies `fieldsById` to `cells`, and separates the keys that send a packet from the other cells, which join `keypad`. */
export function assembleKeypad({cells, fieldsById = {}, ...keypad}) {
    const mergedCells = cells.map((cell) => ({...cell, ...fieldsById[cell.id]}));
    const isLocal = (cell) => cell.id === ROCKER_ID || cell.id === BLANK_ID;
    return {keys: mergedCells.filter((cell) => !isLocal(cell)), keypad: {...keypad, localCells: mergedCells.filter(isLocal)}};
}
