import {AIRBUS_PAGES} from './pages/airbus';
import {BOEING_PAGES} from './pages/boeing';
import {BOEING_NAVIGATION_PAGES} from './pages/boeingNavigation';
import {BUSINESS_JET_PAGES} from './pages/businessJet';
import {DEFAULT_FMS_PAGES} from './pages/defaultFms';
import {DISPLAY_TEST_PAGE} from './pages/displayTest';
import {MD11_PAGES} from './pages/md11';

/** The page id that each line-select prompt opens. Other page ids are the ids of the keys that open them. */
export const PAGE_ID_BY_PROMPT = {
    'DISPLAY TEST': 'DISPLAY_TEST',
    'F-PLN': 'RTE',
    FPLN: 'RTE',
    INIT: 'INIT_REF',
    LEGS: 'LEGS',
    MENU: 'MENU',
    'N1 LIMIT': 'N1_LIMIT',
    'NAV RADIO': 'NAV_RAD',
    PERF: 'PERF',
    'PERF INIT': 'INIT_REF',
    PROGRESS: 'PROG',
    RTE: 'RTE',
    'RTE DATA': 'PROG',
};

const SHARED_PAGES = {NAV_RAD: BOEING_NAVIGATION_PAGES.NAV_RAD, PROG: BOEING_PAGES.PROG, DISPLAY_TEST: [DISPLAY_TEST_PAGE]};

const BOEING = {
    pages: {...BOEING_PAGES, ...BOEING_NAVIGATION_PAGES, ...SHARED_PAGES, VNAV: [...BOEING_PAGES.CLB, ...BOEING_PAGES.CRZ, ...BOEING_PAGES.DES]},
    startPageId: 'LEGS',
    hasExecKey: true,
    pendingEntries: {'LEGS/0/R4': '.780/FL330'},
    inoperativeMessage: 'KEY/FUNCTION INOP',
};
const GREEN_BOEING = {...BOEING, color: 'green'};
const DEFAULT_FMS = {...BOEING, pages: {...BOEING.pages, ...DEFAULT_FMS_PAGES}, startPageId: 'RTE', pendingEntries: {}, hasScratchpadBrackets: true};
const BUSINESS_JET = {...DEFAULT_FMS, pages: {...BOEING.pages, ...BUSINESS_JET_PAGES}, startPageId: 'LEGS'};

const PAGE_SET_BY_LAYOUT_ID = {
    generic: DEFAULT_FMS,
    boeing747DefaultFms: DEFAULT_FMS,
    boeing737Classic: GREEN_BOEING,
    legacy: GREEN_BOEING,
    airbus: {pages: {...SHARED_PAGES, ...AIRBUS_PAGES}, startPageId: 'INIT_REF', inoperativeMessage: 'NOT ALLOWED'},
    md11: {pages: {...SHARED_PAGES, ...MD11_PAGES}, startPageId: 'RTE', color: 'green', inoperativeMessage: 'NOT ALLOWED'},
    businessJet: {...BUSINESS_JET, hasMessageRow: true},
    businessJetDefaultFms: BUSINESS_JET,
};

/** Returns the pages and the conventions of the CDU that belongs to `layoutId`. */
export function getPageSet(layoutId) {
    return PAGE_SET_BY_LAYOUT_ID[layoutId] ?? BOEING;
}
