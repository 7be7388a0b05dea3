import {StyleSheet} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {act, screen, within} from '@testing-library/react-native';

/** The `eventType` of gesture-handler's native touch events. */
const TOUCH_EVENT_TYPES = {down: 1, up: 3, cancel: 4};

function findDetector(element) {
    return element.props.handlerTags ? element : findDetector(element.parent);
}

/**
 * Puts a finger on the key-group view with `testID`, at `widthFraction` of its width, as the native gesture detector reports it.
 * Returns `{lift, cancel}`. Fingers that overlap need different values of `touchId`.
 */
export function touchView(testID, {touchId = 0, widthFraction = 0.5} = {}) {
    const element = screen.getByTestId(testID);
    const {left, top, width, height} = StyleSheet.flatten(element.props.style);
    const touch = {id: touchId, x: left + widthFraction * width, y: top + height / 2};
    const detector = findDetector(element);

    function sendTouchEvent(type) {
        const nativeEvent = {
            handlerTag: detector.props.handlerTags[0],
            state: State.BEGAN,
            eventType: TOUCH_EVENT_TYPES[type],
            changedTouches: [touch],
            allTouches: [touch],
        };
        act(() => detector.props.onGestureHandlerTouchEvent({nativeEvent}));
    }

    sendTouchEvent('down');
    return {lift: () => sendTouchEvent('up'), cancel: () => sendTouchEvent('cancel')};
}

/** Puts a finger on a key and returns `{lift, cancel}`. */
export function holdKey(position, keyId, touchId) {
    return touchView(`key-${position}-${keyId}`, {touchId});
}

export function tapKey(position, keyId) {
    holdKey(position, keyId).lift();
}

/** Runs the gesture with `testID` from its beginning at `startEvent`, through `moveEvents`, to its end. */
export function performGesture(testID, startEvent, moveEvents) {
    const events = [
        {...startEvent, state: State.BEGAN},
        {...startEvent, state: State.ACTIVE},
        ...moveEvents.map((event) => ({...event, state: State.ACTIVE})),
        {...startEvent, ...moveEvents.at(-1), state: State.END},
    ];
    act(() => fireGestureHandler(getByGestureTestId(testID), events));
}

export function longPressBezel(position, {x, y} = {x: 195, y: 320}) {
    performGesture(`longPress-${position}`, {absoluteX: x, absoluteY: y}, []);
}

/** Swipes across the glass. A negative `translationX` goes to the next position. */
export function swipeBezel(position, translationX) {
    performGesture(`swipe-${position}`, {translationX: 0, velocityX: 0}, [{translationX, velocityX: 0}]);
}

/** Returns what a screen reader finds on the display: the rows that are not blank, or the two CIVA fields. */
export function readDisplay(position) {
    return within(screen.getByTestId(`display-${position}`))
        .queryAllByLabelText(/\S/)
        .map((element) => element.props['aria-label'] ?? element.props.accessibilityLabel);
}
