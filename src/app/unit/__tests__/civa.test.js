import {StyleSheet} from 'react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {INPUT_TIMEOUT_MS} from 'core/protocol/constants';
import {themes} from 'app/theme';
import {createInsFrame, renderUnit} from './renderUnit';
import {performGesture, readDisplay, tapKey} from './unitDriver';
import {getPolarPoint} from 'core/layouts/rect';

jest.useFakeTimers();

function renderCiva(frameFields, props) {
    return renderUnit({layoutId: 'civa', frame: createInsFrame({selector: 'POS', thumbwheel: 4, ...frameFields}), ...props});
}

function getKnob(knobId) {
    return screen.getByTestId(`knob-pilot-${knobId}`);
}

function tapLabel(name) {
    fireEvent.press(screen.getByTestId(`knob-pilot-${name}`, {includeHiddenElements: true}));
}

function getRimPoint(degrees) {
    const radius = StyleSheet.flatten(getKnob('SELECTOR').props.style).width / 2;
    return getPolarPoint({x: radius, y: radius}, 0.9 * radius, degrees);
}

function dragSelector(startDegrees, ...moveDegrees) {
    performGesture('drag-pilot-SELECTOR', getRimPoint(startDegrees), moveDegrees.map(getRimPoint));
}

describe('data display', () => {
    test('punctuates a position', async () => {
        await renderCiva({left: 'N52300', right: 'W020456', wptDisplay: 23});
        expect(readDisplay('pilot')).toEqual(['Latitude, 52°30.0 N', 'Longitude, 020°45.6 W']);
        expect(screen.getByLabelText('From waypoint 2 to waypoint 3')).toBeOnTheScreen();
    });

    test('takes no format from a knob position that the simulator has not reported', async () => {
        await renderCiva({left: '2684', right: '487', selector: null});
        tapLabel('SELECTOR-TK/GS');
        expect(readDisplay('pilot')).toEqual(['Left display, 2684', 'Right display, 487']);
    });

    test('lights the keys of the frame', async () => {
        await renderCiva({lamps: {insert: true}});
        expect(screen.getAllByRole('button', {name: /light on/})).toEqual([screen.getByTestId('key-pilot-INSERT')]);
    });

    test('draws the CIVA controls in green for an LTN-92 frame without rows', async () => {
        await renderCiva({left: 'N52300'}, {layoutId: 'ltn92'});
        expect(getKnob('SELECTOR')).toBeOnTheScreen();
        expect(screen.getAllByText('N')[0]).toHaveStyle({color: themes.standard.unit.displayColors.green});
    });
});

describe('knobs', () => {
    test('reports knob and key input in order', async () => {
        const {inputLog} = await renderCiva();
        dragSelector(0, 37);
        tapKey('pilot', 'INSERT');
        expect(inputLog).toEqual(['SELECTOR WPT 1', 'down INSERT', 'up INSERT']);
    });

    test('reports each detent of a fast drag, there and back', async () => {
        const {inputLog} = await renderCiva();
        dragSelector(0, 74, 37);
        expect(inputLog).toEqual(['SELECTOR WPT 1', 'SELECTOR DIS/TIME 1', 'SELECTOR WPT -1']);
    });

    test('reports each detent on the way to a tapped label', async () => {
        const {inputLog} = await renderCiva();
        tapLabel('SELECTOR-TK/GS');
        expect(inputLog).toEqual(['SELECTOR XTK/TKE -1', 'SELECTOR HDG/DA -1', 'SELECTOR TK/GS -1']);
        expect(getKnob('SELECTOR')).toHaveAccessibilityValue({text: 'Track and ground speed'});
    });

    test('raises the thumbwheel with an upward drag', async () => {
        const {inputLog} = await renderCiva();
        performGesture('drag-pilot-THUMBWHEEL', {translationY: 0}, [{translationY: -30}, {translationY: -60}]);
        expect(inputLog).toEqual(['THUMBWHEEL 5 1', 'THUMBWHEEL 6 1']);
    });

    test('steps the thumbwheel with a tap on the digit above or below', async () => {
        const {inputLog} = await renderCiva();
        ['next', 'previous'].forEach((name) => tapLabel(`THUMBWHEEL-${name}`));
        expect(inputLog).toEqual(['THUMBWHEEL 5 1', 'THUMBWHEEL 4 -1']);
    });

    test('stops at the last detent', async () => {
        const {inputLog} = await renderCiva({thumbwheel: 9});
        tapLabel('THUMBWHEEL-next');
        expect(inputLog).toEqual([]);
    });

    test('turns by one detent for a screen reader', async () => {
        const {inputLog} = await renderCiva();
        fireEvent(screen.getByRole('adjustable', {name: 'Data selector'}), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});
        expect(inputLog).toEqual(['SELECTOR WPT 1']);
    });

    test('reports a locked knob once per gesture and does not move it', async () => {
        const {inputLog} = await renderCiva({}, {getKeyState: () => 'locked'});
        dragSelector(0, 37, 74, 111);
        tapLabel('SELECTOR-TK/GS');
        expect(inputLog).toEqual(['SELECTOR WPT 1', 'SELECTOR XTK/TKE -1']);
        expect(getKnob('SELECTOR')).toHaveAccessibilityValue({text: 'Position'});
    });

    test('ignores a disabled knob', async () => {
        const {inputLog} = await renderCiva({}, {getKeyState: () => 'disabled'});
        dragSelector(0, 74);
        tapLabel('THUMBWHEEL-next');
        expect(inputLog).toEqual([]);
    });
});

describe('following the simulator', () => {
    test('moves a knob that was turned in the simulator, and reports nothing', async () => {
        const {inputLog, setFrame} = await renderCiva();
        await setFrame(createInsFrame({selector: 'WIND', thumbwheel: 7}));
        expect(getKnob('SELECTOR')).toHaveAccessibilityValue({text: 'Wind'});
        expect(getKnob('THUMBWHEEL')).toHaveAccessibilityValue({text: '7'});
        expect(inputLog).toEqual([]);
    });

    test('holds its detent while its input is in flight, then takes the reported one', async () => {
        const {setFrame} = await renderCiva();
        tapLabel('SELECTOR-WIND');
        await setFrame(createInsFrame({selector: 'WPT'}));
        expect(getKnob('SELECTOR')).toHaveAccessibilityValue({text: 'Wind'});
        act(() => jest.advanceTimersByTime(INPUT_TIMEOUT_MS));
        expect(getKnob('SELECTOR')).toHaveAccessibilityValue({text: 'Waypoint'});
    });

    test('keeps its detent when the simulator reports none', async () => {
        await renderCiva({selector: null});
        tapLabel('SELECTOR-WIND');
        act(() => jest.advanceTimersByTime(INPUT_TIMEOUT_MS));
        expect(getKnob('SELECTOR')).toHaveAccessibilityValue({text: 'Wind'});
    });

    test('does not move under a finger', async () => {
        const {setFrame} = await renderCiva();
        act(() => createGestureController('drag-pilot-SELECTOR').begin(getRimPoint(0)));
        await setFrame(createInsFrame({selector: 'WIND'}));
        expect(getKnob('SELECTOR')).toHaveAccessibilityValue({text: 'Position'});
    });
});
