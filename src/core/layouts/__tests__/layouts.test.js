import * as v from 'valibot';
import catalog from 'core/catalog/catalog.json';
import {GENERIC_LAYOUT_ID, getLayout, LAYOUT_IDS} from 'core/layouts';
import {MAX_COLUMN_COUNT, MAX_ROW_COUNT} from 'core/protocol/constants';

const createIntegerSchema = (minimum, maximum = Infinity) => v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));

const cellSchema = v.strictObject({
    id: v.pipe(v.string(), v.regex(/^[A-Z0-9_]+$/)),
    label: v.string(),
    row: createIntegerSchema(0),
    col: createIntegerSchema(0),
    w: createIntegerSchema(1),
    h: createIntegerSchema(1),
    shape: v.picklist(['lineSelect', 'function', 'square', 'round']),
    isHoldable: v.boolean(),
    capW: v.optional(createIntegerSchema(1)),
    isCompass: v.optional(v.boolean()),
    ...v.entriesFromList(['icon', 'lamp', 'cornerLabel', 'shiftLabel', 'suffix'], v.optional(v.string())),
});

const layoutSchema = v.strictObject({
    id: v.string(),
    family: v.picklist(['modern', 'legacy', 'ins']),
    unitKind: v.picklist(['cdu', 'civa', 'ltn92']),
    palette: v.string(),
    screenRows: createIntegerSchema(1, MAX_ROW_COUNT),
    screenCols: createIntegerSchema(1, MAX_COLUMN_COUNT),
    keys: v.pipe(
        v.array(cellSchema),
        v.check((keys) => new Set(keys.map((key) => key.id)).size === keys.length, 'Key ids must be unique.'),
    ),
    knobs: v.array(v.picklist(['SELECTOR', 'THUMBWHEEL'])),
    lamps: v.array(
        v.strictObject({
            name: v.picklist(['msg', 'dspy', 'fail', 'ofst', 'alert', 'battery', 'warn', 'offset']),
            label: v.string(),
            color: v.picklist(['white', 'amber', 'red']),
            side: v.optional(v.picklist(['left', 'right'])),
        }),
    ),
    keypad: v.strictObject({
        columnCount: createIntegerSchema(1),
        rowCount: createIntegerSchema(1),
        characterSize: v.number(),
        wordSize: v.number(),
        recess: v.optional(v.array(v.strictTuple([v.number(), v.number()]))),
        localCells: v.array(cellSchema),
    }),
});

const CDU_LAYOUT_IDS = LAYOUT_IDS.filter((id) => getLayout(id).unitKind === 'cdu');
const COMMON_CDU_KEY_IDS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789', ...'L1 L2 L3 L4 L5 L6 R1 R2 R3 R4 R5 R6 DOT SLASH SP CLR MENU'.split(' ')];

function getKeyIds(layoutId) {
    return getLayout(layoutId).keys.map((key) => key.id);
}

test.each(LAYOUT_IDS)('%s is a valid layout', (layoutId) => {
    const {issues = []} = v.safeParse(layoutSchema, getLayout(layoutId));
    expect(v.summarize(issues)).toBe('');
});

test.each(CDU_LAYOUT_IDS)('%s has the keys of every CDU', (layoutId) => {
    expect(getKeyIds(layoutId)).toEqual(expect.arrayContaining(COMMON_CDU_KEY_IDS));
});

test.each(CDU_LAYOUT_IDS)('%s holds only CLR', (layoutId) => {
    const holdableKeys = getLayout(layoutId).keys.filter((key) => key.isHoldable);
    expect(holdableKeys.map((key) => key.id)).toEqual(['CLR']);
});

test.each(['md11', 'airbus'])('%s has neither EXEC nor DEL', (layoutId) => {
    expect(getKeyIds(layoutId).filter((id) => id === 'EXEC' || id === 'DEL')).toEqual([]);
});

test('lists neither the brightness rocker nor a blank cap as a key', () => {
    expect(getKeyIds('airbus').filter((id) => id === 'BRT' || id === '_')).toEqual([]);
});

test('has the generic layout and the layout of every aircraft in the catalog', () => {
    expect(LAYOUT_IDS).toEqual(expect.arrayContaining([GENERIC_LAYOUT_ID, ...catalog.profiles.map((profile) => profile.layoutId)]));
});

test('names an unknown layout id in its error', () => {
    expect(() => getLayout('concorde')).toThrow('Unknown layout id "concorde"');
});
