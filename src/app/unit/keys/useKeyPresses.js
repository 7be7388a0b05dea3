import {useCallback, useEffect, useState} from 'react';
import {useManualGesture} from 'react-native-gesture-handler';
import {createStore} from 'zustand';
import {BLANK_ID} from 'core/layouts/keyDefinitions';
import {findKeyAtPoint} from 'core/layouts/keypadGeometry';

/**
 * Turns the touches on a key group into key presses. Returns the `gesture` to attach, `pressStore`, whose state is
 * `{[keyId]: {isDown} | null}`, and `tapKey(key)` for a screen reader.
 *
 * React Native's own touch events cannot serve here: Android reports every finger to the view under the first one, and cancels them all
 * when any gesture activates. A manual gesture receives each finger that lands in its view, in order and in the view's coordinates. It never
 * activates, and only a gesture that shares one of its fingers can cancel it.
 */
export function useKeyPresses({group, position, getKeyState, onKeyDown, onKeyUp, onBrightnessStep}) {
    const [pressStore] = useState(() => createStore(() => ({})));
    const [releasesByTouchId] = useState(() => new Map());

    /** Returns the function that releases the key, or null if the key does not respond. */
    function pressKey({key, brightnessStep}) {
        if (brightnessStep) {
            onBrightnessStep(brightnessStep);
        } else if (key.id === BLANK_ID || getKeyState(key.id) === 'disabled') {
            return null;
        } else {
            onKeyDown(position, key);
        }
        pressStore.setState({[key.id]: {isDown: true}});
        return () => {
            if (!brightnessStep) {
                onKeyUp(position, key);
            }
            pressStore.setState({[key.id]: {isDown: false}});
        };
    }

    function releaseTouch({id}) {
        const releaseKey = releasesByTouchId.get(id);
        releasesByTouchId.delete(id);
        releaseKey?.();
    }

    function pressTouch(touch) {
        releaseTouch(touch);
        const target = findKeyAtPoint(group, touch);
        releasesByTouchId.set(touch.id, target && pressKey(target));
    }

    const releaseAll = useCallback(() => {
        const releases = [...releasesByTouchId.values()];
        releasesByTouchId.clear();
        releases.forEach((releaseKey) => releaseKey?.());
    }, [releasesByTouchId]);
    useEffect(() => releaseAll, [releaseAll]);

    const gesture = useManualGesture({
        testID: `keys-${position}-${group.name}`,
        onTouchesDown: ({changedTouches}) => changedTouches.forEach(pressTouch),
        onTouchesUp: ({changedTouches}) => changedTouches.forEach(releaseTouch),
        onTouchesCancel: ({changedTouches}) => changedTouches.forEach(releaseTouch),
        onFinalize: releaseAll,
    });

    return {gesture, pressStore, tapKey: (key, brightnessStep = 0) => pressKey({key, brightnessStep})?.()};
}
