import {SELECTOR_POSITIONS} from 'core/protocol/constants';

const READOUT_BY_SELECTOR = {
    'TK/GS': ['2684', '487'],
    'HDG/DA': ['2710', 'L03'],
    'XTK/TKE': ['R15', 'L05'],
    POS: ['N52300', 'W020456'],
    'DIS/TIME': ['302', '372'],
    WIND: ['285', '64'],
    'DSRTK/STS': ['268', '045'],
};

const INITIAL_WAYPOINTS = [
    ['N52300', 'W020456'],
    ['N53000', 'W015000'],
    ['N53000', 'W020000'],
    ['N52000', 'W030000'],
    ['N51000', 'W040000'],
    ['N50000', 'W050000'],
];

// The first digit of an entry selects the hemisphere, and with it the display field.
const ENTRY_BY_KEY_ID = {
    2: {hemisphere: 'N', fieldIndex: 0, digitCount: 5},
    8: {hemisphere: 'S', fieldIndex: 0, digitCount: 5},
    4: {hemisphere: 'W', fieldIndex: 1, digitCount: 6},
    6: {hemisphere: 'E', fieldIndex: 1, digitCount: 6},
};

/** A Carousel IV-A with a data selector, a thumbwheel, waypoint entry and leg change. */
export function createCivaUnit() {
    const waypoints = Array.from({length: 10}, (_, index) => [...(INITIAL_WAYPOINTS[index] ?? ['N00000', 'E000000'])]);
    const switches = {HOLD: false, REMOTE: false};
    let selector = 'POS';
    let thumbwheel = 1;
    let leg = 23;
    let legDigits = null;
    let entry = null;

    const formatEntry = () => entry.hemisphere + entry.digits.padStart(entry.digitCount, '0');

    function typeDigit(digit) {
        if (legDigits !== null) {
            legDigits = (legDigits + digit).slice(-2);
        } else if (entry) {
            entry.digits = (entry.digits + digit).slice(-entry.digitCount);
        } else if (selector === 'WPT' && digit in ENTRY_BY_KEY_ID) {
            entry = {...ENTRY_BY_KEY_ID[digit], digits: ''};
        }
    }

    function clearEntry() {
        entry = null;
        legDigits = null;
    }

    function insertEntry() {
        if (entry) {
            waypoints[thumbwheel][entry.fieldIndex] = formatEntry();
        } else if (legDigits?.length === 2) {
            leg = Number(legDigits);
        }
        clearEntry();
    }

    return {
        pressKey(keyId) {
            if (/^\d$/.test(keyId)) {
                typeDigit(keyId);
            } else if (keyId === 'INSERT') {
                insertEntry();
            } else if (keyId === 'CLEAR') {
                clearEntry();
            } else if (keyId === 'WYPT_CHG') {
                entry = null;
                legDigits = '';
            } else if (keyId in switches) {
                switches[keyId] = !switches[keyId];
            }
        },
        turnKnob(knobId, knobPosition) {
            if (knobId === 'SELECTOR' && SELECTOR_POSITIONS.includes(knobPosition)) {
                selector = knobPosition;
                entry = null;
            } else if (knobId === 'THUMBWHEEL' && /^\d$/.test(knobPosition)) {
                thumbwheel = Number(knobPosition);
            }
        },
        getFrame() {
            const fields = selector === 'WPT' ? waypoints[thumbwheel] : READOUT_BY_SELECTOR[selector];
            const [left, right] = entry ? fields.with(entry.fieldIndex, formatEntry()) : fields;
            const isChangingLeg = legDigits !== null;
            return {
                kind: 'ins',
                left,
                right,
                wptDisplay: legDigits ? Number(legDigits) : leg,
                lamps: {
                    alert: false,
                    battery: false,
                    warn: false,
                    hold: switches.HOLD,
                    remote: switches.REMOTE,
                    insert: entry !== null || isChangingLeg,
                    wyptChange: isChangingLeg,
                },
                selector,
                thumbwheel,
            };
        },
    };
}
