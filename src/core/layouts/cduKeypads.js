import {assembleKeypad, createCells, createLineSelectKeys} from './keyDefinitions';

const LETTER_ROWS = ['A B C D E', 'F G H I J', 'K L M N O', 'P Q R S T', 'U V W X Y'];
const DIGIT_ROWS = ['1 2 3', '4 5 6', '7 8 9'];
const COMPASS_FIELDS = Object.fromEntries([...'NESW'].map((id) => [id, {isCompass: true}]));

function assembleCduKeypad({cells, fieldsById, ...keypad}) {
    return assembleKeypad({
        ...keypad,
        characterSize: 20,
        wordSize: 12.5,
        cells: [...createLineSelectKeys(), ...cells],
        fieldsById: {...fieldsById, CLR: {isHoldable: true, ...fieldsById.CLR}},
    });
}

/**
 * Returns `{keys, keypad}` of the airliner arrangement: two function rows above six letter rows, with the side keys and the digits
 * sharing the height of the letters. `fieldsById` overrides fields of single keys.
 */
export function createAirlinerKeypad({functionRows, sideRows, lastDigitRow = 'DOT 0 PLUS_MINUS', lastLetterRow = 'Z SP DEL SLASH CLR', fieldsById}) {
    // Six letter rows are as high as the rows on their left, so each side's row height is the other side's row count.
    const leftRowHeight = LETTER_ROWS.length + 1;
    const rowHeight = sideRows.length + DIGIT_ROWS.length + 1;
    const letterRow = 2 * rowHeight;
    const digitRow = letterRow + sideRows.length * leftRowHeight;
    const sideCells = createCells(sideRows, {row: letterRow, w: 4, h: leftRowHeight, shape: 'function'});
    return assembleCduKeypad({
        columnCount: 24,
        rowCount: 8 * rowHeight,
        recess: [
            [0, 0],
            [24, 0],
            [24, letterRow],
            [8, letterRow],
            [8, digitRow],
            [0, digitRow],
        ],
        cells: [
            ...createCells(functionRows, {w: 4, h: rowHeight, shape: 'function'}),
            // The hit area of the second side column extends to the letters.
            ...sideCells.map((cell) => (cell.col === 0 ? cell : {...cell, w: 5, capW: 4})),
            ...createCells([...LETTER_ROWS, lastLetterRow], {row: letterRow, col: 9, w: 3, h: rowHeight, shape: 'square'}),
            ...createCells([...DIGIT_ROWS, lastDigitRow], {row: digitRow, w: 3, h: leftRowHeight, shape: 'round'}),
        ],
        fieldsById: {...COMPASS_FIELDS, ...fieldsById},
    });
}

/** Returns `{keys, keypad}` of the business jet arrangement: three function rows above four rows of letters and digits. */
export function createBusinessJetKeypad({functionRows, fieldsById}) {
    const letterRows = ['A B C D E F G', 'H I J K L M N', 'O P Q R S T U', 'V W X Y Z SP SLASH'];
    return assembleCduKeypad({
        columnCount: 30,
        rowCount: 32,
        recess: [
            [0, 0],
            [30, 0],
            [30, 12],
            [0, 12],
        ],
        cells: [
            ...createCells(functionRows, {w: 5, h: 4, shape: 'function'}),
            ...createCells(letterRows, {row: 12, w: 3, h: 5, shape: 'square'}),
            ...createCells([...DIGIT_ROWS, 'DOT 0 PLUS_MINUS'], {row: 12, col: 21, w: 3, h: 5, shape: 'round'}),
        ],
        fieldsById: {
            DIR_INTC: {label: 'DIR'},
            RTE: {label: 'FPLN'},
            MENU: {label: 'IDX'},
            NAV_RAD: {label: 'TUN'},
            PREV_PAGE: {label: 'PREV'},
            NEXT_PAGE: {label: 'NEXT'},
            ...fieldsById,
        },
    });
}
