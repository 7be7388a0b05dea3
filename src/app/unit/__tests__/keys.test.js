import {View} from 'react-native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {getLayout, LAYOUT_IDS} from 'core/layouts';
import {createCduFrame, renderUnit} from './renderUnit';
import {holdKey, longPressBezel, swipeBezel, tapKey, touchView} from './unitDriver';

jest.useFakeTimers();

function fireAction(element, actionName) {
    fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});
}

describe('touches', () => {
    test('reports a key at touch down, and its release when the finger lifts', async () => {
        const {inputLog} = await renderUnit();
        const finger = holdKey('pilot', 'CLR');
        expect(inputLog).toEqual(['down CLR']);
        finger.lift();
        expect(inputLog).toEqual(['down CLR', 'up CLR']);
    });

    test('passes the position and the key of the layout', async () => {
        const onKeyDown = jest.fn();
        await renderUnit({position: 'copilot', onKeyDown});
        tapKey('copilot', 'CLR');
        expect(onKeyDown).toHaveBeenCalledWith('copilot', expect.objectContaining({id: 'CLR', isHoldable: true}));
    });

    test('reports two presses of one key 60 ms apart', async () => {
        const {inputLog} = await renderUnit();
        tapKey('pilot', 'L');
        act(() => jest.advanceTimersByTime(60));
        tapKey('pilot', 'L');
        expect(inputLog).toEqual(['down L', 'up L', 'down L', 'up L']);
    });

    test('reports overlapping fingers in order', async () => {
        const {inputLog} = await renderUnit();
        const fingers = ['K', 'S', 'L1'].map((keyId, touchId) => holdKey('pilot', keyId, touchId));
        fingers.forEach((finger) => finger.lift());
        expect(inputLog).toEqual(['down K', 'down S', 'down L1', 'up K', 'up S', 'up L1']);
    });

    test('releases a key whose touch is cancelled', async () => {
        const {inputLog} = await renderUnit();
        holdKey('pilot', 'CLR').cancel();
        expect(inputLog).toEqual(['down CLR', 'up CLR']);
    });

    test('releases a held key when the unit unmounts', async () => {
        const {inputLog} = await renderUnit();
        holdKey('pilot', 'CLR');
        screen.unmount();
        expect(inputLog).toEqual(['down CLR', 'up CLR']);
    });

    test('releases a held key when the layout changes', async () => {
        const {inputLog, setProps} = await renderUnit();
        holdKey('pilot', 'CLR');
        await setProps({layout: getLayout('airbus')});
        expect(inputLog).toEqual(['down CLR', 'up CLR']);
    });

    test('releases a key on the position where it was pressed', async () => {
        const onKeyUp = jest.fn();
        const {setProps} = await renderUnit({onKeyUp});
        const finger = holdKey('pilot', 'CLR');
        await setProps({position: 'copilot'});
        finger.lift();
        expect(onKeyUp.mock.calls.map(([position]) => position)).toEqual(['pilot']);
    });

    test.each(LAYOUT_IDS)('reaches every key of the %s layout', async (layoutId) => {
        const {inputLog} = await renderUnit({layoutId});
        const keyIds = getLayout(layoutId).keys.map((key) => key.id);
        keyIds.forEach((keyId) => tapKey('pilot', keyId));
        expect(inputLog).toEqual(keyIds.flatMap((keyId) => [`down ${keyId}`, `up ${keyId}`]));
    });
});

describe('key states', () => {
    test('reports a locked key, so that the store can open', async () => {
        const {inputLog} = await renderUnit({getKeyState: () => 'locked'});
        holdKey('pilot', '7');
        expect(inputLog).toEqual(['down 7']);
    });

    test('neither reports nor moves a disabled key', async () => {
        const {inputLog} = await renderUnit({getKeyState: () => 'disabled'});
        holdKey('pilot', '7');
        expect(inputLog).toEqual([]);
        expect(screen.queryByTestId('pressed-key')).toBeNull();
        expect(screen.getByTestId('key-pilot-7')).toBeDisabled();
    });

    test('follows a new getKeyState', async () => {
        const {inputLog, setProps} = await renderUnit({getKeyState: () => 'disabled'});
        await setProps({getKeyState: () => 'enabled'});
        holdKey('pilot', '7');
        expect(inputLog).toEqual(['down 7']);
    });

    test('shows the pressed look until it has faded after the release', async () => {
        await renderUnit();
        const finger = holdKey('pilot', 'M');
        act(() => jest.advanceTimersByTime(1000));
        expect(screen.getByTestId('pressed-key')).toBeOnTheScreen();
        finger.lift();
        act(() => jest.advanceTimersByTime(1000));
        expect(screen.queryByTestId('pressed-key')).toBeNull();
    });

    test('leaves a highlight after a tap with highlightsTaps', async () => {
        await renderUnit({highlightsTaps: true});
        tapKey('pilot', 'M');
        expect(screen.getByTestId('tap-highlight')).toBeOnTheScreen();
    });
});

describe('brightness', () => {
    test('steps down and up from the halves of the rocker, even while every key is locked', async () => {
        const onBrightnessStep = jest.fn();
        const {inputLog} = await renderUnit({onBrightnessStep, getKeyState: () => 'locked'});
        [0.2, 0.8].forEach((widthFraction) => touchView('brightness-pilot', {widthFraction}).lift());
        expect(onBrightnessStep.mock.calls).toEqual([[-1], [1]]);
        expect(inputLog).toEqual([]);
    });

    test('dims the unit by 0.7 at the lowest brightness', async () => {
        await renderUnit({brightness: 0});
        expect(screen.getByTestId('dimmer-pilot')).toHaveStyle({opacity: 0.7, pointerEvents: 'none'});
    });
});

describe('bezel', () => {
    test('reports a long press with its window coordinates', async () => {
        const onBezelLongPress = jest.fn();
        await renderUnit({onBezelLongPress});
        longPressBezel('pilot', {x: 120, y: 410});
        expect(onBezelLongPress.mock.calls).toEqual([['pilot', {x: 120, y: 410}]]);
    });

    test.each([
        [-120, [['pilot', 1]]],
        [120, [['pilot', -1]]],
        [-20, []],
    ])('turns a swipe of %i points into the calls %j', async (translationX, expectedCalls) => {
        const onSwipe = jest.fn();
        await renderUnit({onSwipe});
        swipeBezel('pilot', translationX);
        expect(onSwipe.mock.calls).toEqual(expectedCalls);
    });

    test('shows page dots only with more than one page', async () => {
        const {setProps} = await renderUnit();
        expect(screen.queryByTestId('page-dots')).toBeNull();
        await setProps({pageIndex: 1, pageCount: 3});
        expect(screen.getByTestId('page-dots').children).toHaveLength(3);
        expect(screen.getByTestId('bezel-pilot')).toHaveAccessibleName('Pilot unit, 2 of 3');
    });
});

describe('screen readers', () => {
    test.each([
        ['modern', 'L1', 'Left line select 1'],
        ['modern', 'EXEC', 'Execute, light on'],
        ['modern', '7', '7, locked'],
        ['generic', 'MENU', 'Index'],
        ['airbus', 'PREV_PAGE', 'Left'],
        ['ltn92', 'A', 'A, Position'],
    ])('speaks %s key %s as "%s"', async (layoutId, keyId, expectedLabel) => {
        await renderUnit({layoutId, frame: createCduFrame({lamps: {exec: true}}), getKeyState: (id) => (id === '7' ? 'locked' : 'enabled')});
        expect(screen.getByTestId(`key-pilot-${keyId}`)).toHaveAccessibleName(expectedLabel);
    });

    test.each(LAYOUT_IDS)('has a spoken name for every key and lamp of the %s layout', async (layoutId) => {
        await renderUnit({layoutId});
        expect(screen.queryAllByLabelText(/unit\./)).toEqual([]);
        expect(screen.getAllByRole('button', {name: /\w/})).toHaveLength(getLayout(layoutId).keys.length + 1);
    });

    test('presses and releases a key on activation', async () => {
        const {inputLog} = await renderUnit();
        fireAction(screen.getByTestId('key-pilot-EXEC'), 'activate');
        expect(inputLog).toEqual(['down EXEC', 'up EXEC']);
    });

    test('adjusts the brightness', async () => {
        const onBrightnessStep = jest.fn();
        await renderUnit({onBrightnessStep});
        fireAction(screen.getByRole('adjustable', {name: 'Brightness'}), 'decrement');
        expect(onBrightnessStep.mock.calls).toEqual([[-1]]);
    });

    test('opens the menu from the bezel, at the nameplate', async () => {
        const onBezelLongPress = jest.fn();
        await renderUnit({onBezelLongPress});
        View.prototype.measureInWindow.mockImplementationOnce((onMeasured) => onMeasured(120, 400, 150, 24));
        fireAction(screen.getByTestId('bezel-pilot'), 'longpress');
        expect(onBezelLongPress.mock.calls).toEqual([['pilot', {x: 195, y: 412}]]);
    });
});
