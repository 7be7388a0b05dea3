import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {clamp} from 'core/layouts/rect';
import {INPUT_TIMEOUT_MS} from 'core/protocol/constants';
import {useAnimatedMotion} from 'app/hooks/animatedValues';
import {ADJUST_ACTIONS, getAdjustStep} from '../adjustActions';
import {DURATIONS_MS} from '../animation';

/** Hides a knob's tappable labels from screen readers, which adjust the knob itself. */
export const POINTER_ONLY_PROPS = {accessible: false, 'aria-hidden': true, tabIndex: -1};

/**
 * The state of a knob with one detent for each of `knobPositions` and a stop at both ends.
 *
 * The knob follows `reportedIndex`, the simulator's detent or null, except during a drag and for as long as its own input can be in flight.
 * `selectIndex` is one whole gesture; a drag is `beginDrag`, any number of `turnTo` calls and `endDrag`.
 */
export function useKnob({knobId, knobPositions, initialIndex, reportedIndex, name, position, getKeyState, onKnobTurn}) {
    const {t} = useTranslation();
    const state = getKeyState(knobId);
    const [index, setIndex] = useState(reportedIndex ?? initialIndex);
    const [isDragging, setIsDragging] = useState(false);
    const [lastInput, setLastInput] = useState(null);
    // Several drag events can arrive between two renders.
    const indexRef = useRef(index);
    const hasReportedLock = useRef(false);

    useEffect(() => {
        if (lastInput) {
            const timer = setTimeout(() => setLastInput(null), INPUT_TIMEOUT_MS);
            return () => clearTimeout(timer);
        }
    }, [lastInput]);

    useEffect(() => {
        if (reportedIndex !== null && !isDragging && !lastInput) {
            indexRef.current = reportedIndex;
            setIndex(reportedIndex);
        }
    }, [reportedIndex, isDragging, lastInput]);

    function turnTo(requestedIndex) {
        const targetIndex = clamp(requestedIndex, 0, knobPositions.length - 1);
        const stepCount = Math.sign(targetIndex - indexRef.current);
        if (stepCount === 0 || state === 'disabled') {
            return;
        }
        if (state === 'locked') {
            if (!hasReportedLock.current) {
                hasReportedLock.current = true;
                onKnobTurn(position, {knobId, knobPosition: knobPositions[indexRef.current + stepCount], stepCount});
            }
            return;
        }
        while (indexRef.current !== targetIndex) {
            indexRef.current += stepCount;
            onKnobTurn(position, {knobId, knobPosition: knobPositions[indexRef.current], stepCount});
        }
        setIndex(targetIndex);
        setLastInput({targetIndex});
    }

    function selectIndex(targetIndex) {
        hasReportedLock.current = false;
        turnTo(targetIndex);
    }

    return {
        index,
        state,
        animatedIndex: useAnimatedMotion(index, DURATIONS_MS.detent),
        turnTo,
        selectIndex,
        /** Returns the index at which the drag starts. */
        beginDrag() {
            hasReportedLock.current = false;
            setIsDragging(true);
            return indexRef.current;
        },
        endDrag: () => setIsDragging(false),
        viewProps: {
            testID: `knob-${position}-${knobId}`,
            accessible: true,
            accessibilityRole: 'adjustable',
            'aria-label': state === 'locked' ? `${name}, ${t('unit.key.locked')}` : name,
            'aria-disabled': state === 'disabled',
            accessibilityActions: ADJUST_ACTIONS,
            onAccessibilityAction: (event) => selectIndex(indexRef.current + getAdjustStep(event)),
        },
    };
}
