/** The screen reader actions of a control with the `adjustable` role. */
export const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Returns +1 or -1 for the event of one of `ADJUST_ACTIONS`. */
export function getAdjustStep(event) {
    return event.nativeEvent.actionName === 'increment' ? 1 : -1;
}
