import {assembleKeypad, createCells} from './keyDefinitions';

const civaKeypad = assembleKeypad({
    columnCount: 4,
    rowCount: 4,
    characterSize: 30,
    wordSize: 15.5,
    cells: createCells(['1 2 3 HOLD', '4 5 6 REMOTE', '7 8 9 INSERT', 'WYPT_CHG 0 CLEAR'], {shape: 'function'}),
    fieldsById: {
        2: {cornerLabel: 'N'},
        4: {cornerLabel: 'W'},
        6: {cornerLabel: 'E'},
        8: {cornerLabel: 'S'},
        HOLD: {lamp: 'hold'},
        REMOTE: {lamp: 'remote'},
        INSERT: {lamp: 'insert', h: 2},
        WYPT_CHG: {lamp: 'wyptChange'},
    },
});

/** Each LTN-92 key has a letter, `shiftLabel`, above its function; the A/N key switches between them. A digit may carry a `suffix`. */
const LTN92_FUNCTIONS = {
    A: {label: 'POS'},
    B: {label: 'CRS'},
    C: {label: 'LEG'},
    D: {label: 'BRT'},
    E: {label: '1'},
    F: {label: '2', suffix: 'N'},
    G: {label: '3'},
    H: {label: 'WPT'},
    I: {label: 'FPL'},
    J: {label: 'DIR'},
    K: {label: 'DIM'},
    L: {label: '4', suffix: 'W'},
    M: {label: '5'},
    N: {label: '6', suffix: 'E'},
    O: {label: 'DATA'},
    P: {label: 'CAT'},
    Q: {label: 'RMT'},
    R: {label: '', icon: 'arrow-up'},
    S: {label: '7', suffix: 'L'},
    T: {label: '8', suffix: 'S'},
    U: {label: '9', suffix: 'R'},
    V: {label: 'STS'},
    W: {label: ''},
    X: {label: ''},
    Y: {label: '', icon: 'arrow-down'},
    Z: {label: 'EXP'},
};

const ltn92Keypad = assembleKeypad({
    columnCount: 7,
    rowCount: 5,
    characterSize: 21,
    wordSize: 13.5,
    recess: [
        [4, 0],
        [7, 0],
        [7, 4],
        [4, 4],
    ],
    cells: [
        ...createCells(['A B C D E F G', 'H I J K L M N', 'O P Q R S T U', 'V W X Y Z 0 HLD'], {shape: 'function'}),
        ...createCells(['A_N CLR ENT'], {row: 4, w: 2, shape: 'function'}),
    ],
    fieldsById: {
        ...Object.fromEntries(Object.entries(LTN92_FUNCTIONS).map(([id, fields]) => [id, {shiftLabel: id, ...fields}])),
        0: {shiftLabel: ''},
        HLD: {shiftLabel: '( )'},
        A_N: {label: 'A/N'},
        ENT: {w: 3},
    },
});

/** The INS layouts. The CIVA's screen is one row of two segment fields with five and six digits. */
export const INS_LAYOUTS = [
    {
        id: 'civa',
        unitKind: 'civa',
        screenRows: 1,
        screenCols: 11,
        lamps: [
            {name: 'alert', label: 'ALERT', color: 'amber'},
            {name: 'battery', label: 'BAT', color: 'amber'},
            {name: 'warn', label: 'WARN', color: 'red'},
        ],
        knobs: ['SELECTOR', 'THUMBWHEEL'],
        ...civaKeypad,
    },
    {
        id: 'ltn92',
        unitKind: 'ltn92',
        screenRows: 5,
        screenCols: 16,
        lamps: [
            {name: 'offset', label: 'OFS', color: 'white'},
            {name: 'alert', label: 'ALR', color: 'amber'},
            {name: 'battery', label: 'BAT', color: 'amber'},
            {name: 'warn', label: 'WRN', color: 'red'},
        ],
        knobs: [],
        ...ltn92Keypad,
    },
].map((layout) => ({family: 'ins', palette: 'ins', ...layout}));
