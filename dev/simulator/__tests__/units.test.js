import {COLORS, decodeStyle} from 'core/protocol/cellEncoding';
import {parseDatagram} from 'core/protocol/messages';
import {getScratchpad} from '../../../test/support/observedLink';
import {CATALOG_PROFILES, createAircraft} from '../aircraft';
import {encodeFrame} from '../frameEncoder';
import {getPageSet} from '../pageSets';

function pressKeys(aircraftKey, keyIds) {
    const unit = createAircraft(aircraftKey).getUnit('pilot');
    keyIds.forEach(unit.pressKey);
    return unit.getFrame();
}

const CDU_PROFILES = CATALOG_PROFILES.filter(({unitTypes}) => !unitTypes.pilot.startsWith('ins'));

test.each([...CATALOG_PROFILES.map(({key}) => key), 'ICAO:C172'])('%s sends valid frames in both versions', (aircraftKey) => {
    const frame = {...createAircraft(aircraftKey).getUnit('pilot').getFrame(), position: 'pilot', seq: 0};
    const texts = [1, 2].flatMap((protocolVersion) => encodeFrame(frame, {protocolVersion, generation: 1}));
    expect(new Set(texts.map((text) => parseDatagram(text).outcome))).toEqual(new Set(['valid']));
});

describe('CDU', () => {
    test('every page of every aircraft fills its grid and leaves no markup', () => {
        const badPageIds = CDU_PROFILES.flatMap(({key, layoutId}) =>
            Object.entries(getPageSet(layoutId).pages).flatMap(([pageId, pages]) =>
                pages
                    .map((_, pageIndex) => pressKeys(key, [pageId, ...new Array(pageIndex).fill('NEXT_PAGE')]).rows)
                    .filter((rows) => rows.length !== (layoutId === 'businessJet' ? 15 : 14) || /[{}|$]/.test(rows.join('')))
                    .map(() => `${key} ${pageId}`),
            ),
        );
        expect(badPageIds).toEqual([]);
    });

    test.each([
        [['K', '1', 'DOT', 'SP', 'SLASH'], 'K1. /'],
        [['A', 'B', 'CLR'], 'A'],
        [['PLUS_MINUS', 'PLUS_MINUS'], '+'],
        [['DEL'], 'DELETE'],
        [['DEL', 'CLR'], ''],
        [['L2'], 'PORTE'],
        [['ALTN'], 'KEY/FUNCTION INOP'],
        [['A', 'ALTN', 'CLR'], 'A'],
    ])('keys %j leave %j in the scratchpad', (keyIds, expectedText) => {
        expect(getScratchpad(pressKeys('B738', keyIds))).toBe(expectedText);
    });

    test.each([
        ['an entry lights EXEC', ['EXEC', ...'KSEA', 'L1'], ' MOD', 'KSEA', true],
        ['EXEC activates it', [...'KSEA', 'L1', 'EXEC'], ' ACT', 'KSEA', false],
        ['ERASE reverts it', [...'KSEA', 'L1', 'L6'], ' ACT', 'SSTIK', false],
    ])('%s', (description, keyIds, expectedState, expectedWaypoint, isExecLit) => {
        const {rows, lamps} = pressKeys('B738', keyIds);
        expect([rows[0].slice(0, 4), rows[2].split(' ')[0], lamps.exec]).toEqual([expectedState, expectedWaypoint, isExecLit]);
    });

    test('an Airbus entry needs no EXEC', () => {
        const {rows, lamps} = pressKeys('A320_TOLISS', [...'DLH4', 'L3']);
        expect([rows[6].split(' ')[0], lamps.exec]).toEqual(['DLH4', false]);
    });

    test('page keys wrap around', () => {
        expect(pressKeys('B738', ['PREV_PAGE']).rows[0]).toContain('3/3');
    });

    test('the menu leads to a test page with every color, size, effect and glyph', () => {
        const {rows, styles, effects} = pressKeys('B738', ['MENU', 'L6']);
        const cellStyles = [...styles.join('')].map(decodeStyle);
        expect(new Set(cellStyles.map(({color, size}) => color + size)).size).toBe(2 * COLORS.length);
        expect(cellStyles.some(({inverse}) => inverse)).toBe(true);
        expect(new Set(effects.join(''))).toEqual(new Set('0123'));
        expect(rows).toContain('☐ ° ← → ↑ ↓ Δ ⬡ ◀ ▶');
    });
});

describe('CIVA', () => {
    function selectWaypoint(digit) {
        const unit = createAircraft('CIVA').getUnit('pilot');
        unit.turnKnob('SELECTOR', 'WPT');
        unit.turnKnob('THUMBWHEEL', digit);
        return unit;
    }

    test('INSERT stores the latitude and longitude of the thumbwheel waypoint', () => {
        const unit = selectWaypoint('7');
        [...'847269'].forEach(unit.pressKey);
        expect(unit.getFrame()).toMatchObject({left: 'S47269', lamps: {insert: true}});
        ['INSERT', ...'41221', 'INSERT'].forEach(unit.pressKey);
        expect(unit.getFrame()).toMatchObject({left: 'S47269', right: 'W001221', selector: 'WPT', thumbwheel: 7, lamps: {insert: false}});
    });

    test('CLEAR abandons an entry', () => {
        const unit = selectWaypoint('1');
        [...'811', 'CLEAR'].forEach(unit.pressKey);
        expect(unit.getFrame().left).toBe('N53000');
    });

    test('WYPT CHG sets the leg', () => {
        expect(pressKeys('CIVA', ['WYPT_CHG', '4', '5', 'INSERT']).wptDisplay).toBe(45);
    });
});

test('the LTN-92 types digits, or letters after A/N', () => {
    expect(pressKeys('B742_FELIS_LTN92', ['H', 'E', 'A_N', 'E', 'ENT']).rows.slice(0, 2)).toEqual(['WAYPOINT 03', '1E']);
});
