import {createAirlinerKeypad, createBusinessJetKeypad} from './cduKeypads';

const FAIL_LAMP = {name: 'fail', label: 'FAIL', color: 'amber', side: 'left'};
const MESSAGE_LAMP = {name: 'msg', label: 'MSG', color: 'white', side: 'right'};
const BOEING_LAMPS = [
    {name: 'dspy', label: 'DSPY', color: 'white', side: 'left'},
    FAIL_LAMP,
    MESSAGE_LAMP,
    {name: 'ofst', label: 'OFST', color: 'white', side: 'right'},
];
const AIRBUS_LAMPS = [FAIL_LAMP, {name: 'msg', label: 'FM', color: 'white', side: 'left'}, {name: 'dspy', label: 'MCDU MENU', color: 'white', side: 'right'}];

const PAGE_ROW = 'PREV_PAGE NEXT_PAGE';
const FLIGHT_PHASE_ROW = 'INIT_REF RTE CLB CRZ DES BRT';
const DIRECT_ROW = 'DIR_INTC LEGS DEP_ARR HOLD PROG EXEC';

function createVnavKeypad(fourthKeyId, sideRow) {
    return createAirlinerKeypad({
        functionRows: [`INIT_REF RTE DEP_ARR ${fourthKeyId} VNAV BRT`, 'FIX LEGS HOLD FMC_COMM PROG EXEC'],
        sideRows: [sideRow, PAGE_ROW],
    });
}

function createDefaultFmsKeypad(fieldsById) {
    return createAirlinerKeypad({functionRows: ['MENU RTE CLB CRZ DES BRT', DIRECT_ROW], sideRows: ['FIX NAV_RAD', PAGE_ROW], fieldsById});
}

const boeing737Keypad = createAirlinerKeypad({functionRows: [FLIGHT_PHASE_ROW, 'MENU LEGS DEP_ARR HOLD PROG EXEC'], sideRows: ['N1_LIMIT FIX', PAGE_ROW]});
const boeing757Keypad = createAirlinerKeypad({functionRows: [FLIGHT_PHASE_ROW, DIRECT_ROW], sideRows: ['MENU FIX', PAGE_ROW]});
const boeingDefaultFmsKeypad = createDefaultFmsKeypad({MENU: {label: 'INIT\nREF'}});

const md11Keypad = createAirlinerKeypad({
    functionRows: ['DIR_INTC NAV_RAD PERF INIT_REF TO_APPR BRT', 'RTE PROG FIX SEC_FPLN REF ENG_OUT'],
    sideRows: ['MENU UP', 'NEXT_PAGE DOWN'],
    lastDigitRow: 'SLASH 0 DOT',
    lastLetterRow: 'Z MINUS PLUS SP CLR',
    fieldsById: {INIT_REF: {label: 'INIT'}, RTE: {label: 'F-PLN'}, NEXT_PAGE: {label: 'PAGE', icon: 'arrow-right'}},
});

const airbusKeypad = createAirlinerKeypad({
    functionRows: ['DIR_INTC PROG PERF INIT_REF DATA BRT', 'RTE NAV_RAD FUEL_PRED SEC_FPLN ATC MENU'],
    sideRows: ['AIRPORT _', 'PREV_PAGE UP', 'NEXT_PAGE DOWN'],
    lastLetterRow: 'Z SLASH SP OVFY CLR',
    fieldsById: {
        DIR_INTC: {label: 'DIR'},
        INIT_REF: {label: 'INIT'},
        RTE: {label: 'F-PLN'},
        NAV_RAD: {label: 'RAD\nNAV'},
        ATC: {label: 'ATC\nCOMM'},
        MENU: {label: 'MCDU\nMENU'},
        PREV_PAGE: {label: '', icon: 'arrow-left'},
        NEXT_PAGE: {label: '', icon: 'arrow-right'},
    },
});

const businessJetKeypad = createBusinessJetKeypad({
    functionRows: ['MSG DSPL_MENU MFD_ADV MFD_DATA BRT', 'DIR_INTC RTE LEGS DEP_ARR PERF EXEC', 'MENU NAV_RAD PREV_PAGE NEXT_PAGE CLR'],
    fieldsById: {BRT: {w: 10}, CLR: {label: 'CLR/DEL', w: 10}},
});

const businessJetDefaultFmsKeypad = createBusinessJetKeypad({
    functionRows: ['CLB CRZ DES HOLD FIX BRT', 'DIR_INTC RTE LEGS DEP_ARR PROG EXEC', 'MENU NAV_RAD PREV_PAGE NEXT_PAGE DEL CLR'],
});

/** The CDU layouts, in the order of the layout picker. A layout of the `legacy` family draws every display colour as green. */
export const CDU_LAYOUTS = [
    {id: 'modern', palette: 'boeing737', ...boeing737Keypad},
    {id: 'boeing737Fans', palette: 'boeing737', ...createVnavKeypad('ATC', 'MENU N1_LIMIT')},
    {id: 'boeing737DefaultFms', palette: 'boeing737', ...boeingDefaultFmsKeypad},
    {id: 'boeing737Classic', family: 'legacy', palette: 'boeing737', ...boeing737Keypad},
    {id: 'boeing747', palette: 'boeing777', ...createVnavKeypad('ATC', 'MENU NAV_RAD')},
    {id: 'boeing747DefaultFms', palette: 'boeing777', ...boeingDefaultFmsKeypad},
    {id: 'legacy', family: 'legacy', palette: 'boeing757', ...boeing757Keypad},
    {id: 'boeing777', palette: 'boeing777', ...createVnavKeypad('ALTN', 'MENU NAV_RAD')},
    {id: 'airbus', palette: 'airbus', lamps: AIRBUS_LAMPS, ...airbusKeypad},
    {id: 'md11', family: 'legacy', palette: 'md11', ...md11Keypad},
    {id: 'businessJet', palette: 'businessJet', screenRows: 15, lamps: [FAIL_LAMP, MESSAGE_LAMP], ...businessJetKeypad},
    {id: 'businessJetDefaultFms', palette: 'businessJet', lamps: [FAIL_LAMP, MESSAGE_LAMP], ...businessJetDefaultFmsKeypad},
    {id: 'generic', palette: 'generic', ...createDefaultFmsKeypad({MENU: {label: 'INDEX'}, RTE: {label: 'FPLN'}})},
].map((layout) => ({unitKind: 'cdu', family: 'modern', screenRows: 14, screenCols: 24, lamps: BOEING_LAMPS, knobs: [], ...layout}));
