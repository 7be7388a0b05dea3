import {StyleSheet} from 'react-native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {getLayout} from 'core/layouts';
import {computeUnitGeometry} from 'core/layouts/unitGeometry';
import {fonts, themes} from 'app/theme';
import {createCduFrame, createInsFrame, renderUnit} from './renderUnit';
import {readDisplay, tapKey} from './unitDriver';

jest.useFakeTimers();

const {displayColors} = themes.standard.unit;
const {grid} = computeUnitGeometry({layout: getLayout('modern'), width: 390, height: 675, arrangement: 'full', pixelRatio: 2});
const UNSUPPORTED_MESSAGE = 'This unit isn’t supported yet';

function getTextStyle(text) {
    return StyleSheet.flatten(screen.getByText(text).props.style);
}

describe('cells', () => {
    test('reads row by row and skips blank rows', async () => {
        await renderUnit({frame: createCduFrame({rows: ['  RTE LEGS', '', 'SSTIK  250'], styles: ['', '', '33333']})});
        expect(readDisplay('pilot')).toEqual(['RTE LEGS', 'SSTIK  250']);
    });

    test.each([
        ['modern', 14],
        ['businessJet', 15],
    ])('clips a frame to the grid of the %s layout', async (layoutId, expectedRowCount) => {
        await renderUnit({layoutId, frame: createCduFrame({rows: Array(16).fill('X'.repeat(30))})});
        expect(readDisplay('pilot')).toEqual(Array(expectedRowCount).fill('X'.repeat(24)));
    });

    test('draws a row as one line of text with a colour per run', async () => {
        await renderUnit({frame: createCduFrame({rows: [' DOGAL  124'], styles: ['03333300222']})});
        expect(screen.getByLabelText('DOGAL  124')).toHaveTextContent(' DOGAL  124', {normalizer: (text) => text});
        expect(screen.getByLabelText('DOGAL  124')).toHaveStyle({color: displayColors.magenta});
        expect(getTextStyle('124').color).toBe(displayColors.cyan);
    });

    test('gives both font sizes one cell per character and one baseline', async () => {
        await renderUnit({frame: createCduFrame({rows: ['BIG', 'small'], styles: ['000', '88888']})});
        for (const {fontSize, letterSpacing, top} of ['BIG', 'small'].map(getTextStyle)) {
            expect(0.6 * fontSize + letterSpacing).toBeCloseTo(grid.cellWidth);
            expect(top + 1.02 * fontSize).toBeCloseTo(grid.baseline);
        }
        expect(getTextStyle('small').fontSize).toBeLessThan(getTextStyle('BIG').fontSize);
    });

    test('positions a row of mixed sizes by its large font', async () => {
        await renderUnit({frame: createCduFrame({rows: ['BIG', '250/10000'], styles: ['000', '888000000']})});
        expect(screen.getByLabelText('250/10000')).toHaveStyle({top: getTextStyle('BIG').top, marginTop: grid.rowHeight});
    });

    test.each(['modern', 'civa'])('ignores the system text size on the %s layout', async (layoutId) => {
        await renderUnit({layoutId, linkState: 'stale', frame: createCduFrame({rows: ['RTE']})});
        const texts = screen.getAllByText(/./, {includeHiddenElements: true});
        expect(texts.filter((text) => text.props.allowFontScaling !== false)).toEqual([]);
    });

    test('draws inverse cells with spaces as one bar', async () => {
        await renderUnit({frame: createCduFrame({rows: [' A B '], styles: ['ggggg']})});
        expect(screen.getByTestId('inverseBar')).toHaveStyle({left: 0, width: 5 * grid.cellWidth, backgroundColor: displayColors.white});
    });

    test('underlines the cells with that effect', async () => {
        await renderUnit({frame: createCduFrame({rows: ['ABCD'], effects: ['0110']})});
        expect(screen.getByTestId('underline')).toHaveStyle({left: grid.cellWidth, width: 2 * grid.cellWidth});
    });

    test('flashes cells once a second', async () => {
        await renderUnit({frame: createCduFrame({rows: ['WARN'], effects: ['2222']})});
        const visibilities = [0, 500, 500].map((durationMs) => {
            act(() => jest.advanceTimersByTime(durationMs));
            return screen.queryByText('WARN') !== null;
        });
        expect(visibilities).toEqual([true, false, true]);
    });

    test.each(['0', '8'])('draws every special glyph with style %s', async (styleDigit) => {
        await renderUnit({frame: createCduFrame({rows: ['☐⬡°←→↑↓Δ◀▶'], styles: [styleDigit.repeat(10)]})});
        expect(screen.getByTestId('shapes').props.d.match(/M/g)).toHaveLength(2);
        expect(screen.getByLabelText('☐⬡°←→↑↓Δ◀▶')).toHaveTextContent('  °←→↑↓Δ◀▶', {normalizer: (text) => text});
    });

    test('draws every colour as green on a legacy layout', async () => {
        await renderUnit({layoutId: 'legacy', frame: createCduFrame({rows: ['DOGAL'], styles: ['33333']})});
        expect(getTextStyle('DOGAL').color).toBe(displayColors.green);
    });

    test('uses the bold font in High contrast', async () => {
        await renderUnit({preset: 'highContrast', frame: createCduFrame({rows: ['DOGAL']})});
        expect(getTextStyle('DOGAL').fontFamily).toBe(fonts.displayBold);
    });

    test('lights the lamps of the frame', async () => {
        await renderUnit({frame: createCduFrame({lamps: {msg: true}})});
        expect(screen.getAllByRole('img', {name: /light on/})).toEqual([screen.getByLabelText('Message light on')]);
    });

    test('shows the frame of its own position', async () => {
        const {setFrame, setProps} = await renderUnit({frame: createCduFrame({rows: ['PILOT PAGE']})});
        await setFrame(createCduFrame({rows: ['COPILOT PAGE']}), 'copilot');
        expect(readDisplay('pilot')).toEqual(['PILOT PAGE']);
        await setProps({position: 'copilot'});
        expect(readDisplay('copilot')).toEqual(['COPILOT PAGE']);
    });
});

describe.each([
    ['modern', createCduFrame({rows: ['RTE']}), ['RTE']],
    ['civa', createInsFrame({left: '302', right: '64'}), ['Left display, 302', 'Right display, 64']],
    ['ltn92', createInsFrame({rows: ['PRESENT POSITION']}), ['PRESENT POSITION']],
])('link states on the %s layout', (layoutId, frame, expectedDisplay) => {
    test.each([
        [{linkState: 'stale'}, 'STALEWaiting for SIM-PC'],
        [{linkState: 'lost'}, 'LOSTReconnecting to SIM-PC…'],
        [{linkState: 'noNetwork'}, 'No local networkTurn on Wi-Fi'],
        [{linkState: 'permissionDenied'}, 'Local network access is offTurn it on in Settings'],
        [{hasInputFailure: true}, 'Keys didn’t reach the simulatorCheck the scratchpad'],
        [{linkState: 'lost', hasInputFailure: true}, 'LOSTReconnecting to SIM-PC…'],
    ])('keeps the frame and shows a band for %j', async (props, expectedText) => {
        await renderUnit({layoutId, frame, ...props});
        expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
        expect(readDisplay('pilot')).toEqual(expectedDisplay);
    });

    test('shows CONNECTING only until there is a frame', async () => {
        const {setFrame} = await renderUnit({layoutId, linkState: 'connecting'});
        expect(screen.getByText('CONNECTING')).toBeOnTheScreen();
        await setFrame(frame);
        expect(screen.queryByText('CONNECTING')).toBeNull();
    });
});

describe('empty glass', () => {
    test('shows no message for a screen that is blank in the aircraft', async () => {
        await renderUnit({frame: createCduFrame()});
        expect(screen.getByTestId('display-pilot')).toHaveTextContent('');
        expect(screen.queryByRole('alert')).toBeNull();
    });

    test.each([
        ['modern', createCduFrame({isSupported: false})],
        ['modern', createInsFrame({rows: ['POS']})],
        ['civa', createCduFrame({rows: ['RTE']})],
        ['civa', createInsFrame({rows: ['POS']})],
        ['ltn92', createInsFrame({isSupported: false})],
    ])('shows the unsupported state on the %s layout for frame %#', async (layoutId, frame) => {
        const {inputLog} = await renderUnit({layoutId, frame});
        tapKey('pilot', '0');
        expect(screen.getByText(UNSUPPORTED_MESSAGE)).toBeOnTheScreen();
        expect(readDisplay('pilot')).toEqual([]);
        expect(inputLog).toEqual([]);
    });

    test('links the unsupported state to the aircraft list', async () => {
        const onShowAircraft = jest.fn();
        await renderUnit({frame: createCduFrame({isSupported: false}), onShowAircraft});
        fireEvent.press(screen.getByRole('button', {name: 'Supported aircraft'}));
        expect(onShowAircraft).toHaveBeenCalledTimes(1);
    });
});

test.each([
    ['modern', 'lineSelect', 12],
    ['modern', 'display', 0],
    ['civa', 'lineSelect', 0],
    ['ltn92', 'display', 0],
])('keeps the lamps of the %s layout in the %s arrangement, with %i keys', async (layoutId, arrangement, expectedKeyCount) => {
    await renderUnit({layoutId, arrangement});
    expect(screen.queryAllByTestId(/^(key|knob)-/)).toHaveLength(expectedKeyCount);
    expect(screen.getAllByRole('img', {name: /light off/})).toHaveLength(getLayout(layoutId).lamps.length);
});
