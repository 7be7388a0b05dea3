import {AppState} from 'react-native';
import {defer, distinctUntilChanged, fromEventPattern, map, startWith} from 'rxjs';

/** iOS's `inactive` state counts as foreground: the app is still visible under a system prompt, and its sockets still work. */
export function observeForeground() {
    const stateChanges$ = fromEventPattern(
        (listener) => AppState.addEventListener('change', listener),
        (_listener, subscription) => subscription.remove(),
    );
    return defer(() => stateChanges$.pipe(startWith(AppState.currentState))).pipe(
        map((state) => state !== 'background'),
        distinctUntilChanged(),
    );
}
