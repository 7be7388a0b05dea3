import {Subject, switchMap, timer} from 'rxjs';
import {createStore} from 'zustand';
import {i18n} from 'app/strings/i18n';

const TOAST_DURATION_MS = 4000;

/** Holds the text of the one visible toast. `showToast` takes a string key and its values. */
export function createToastStore({scheduler}, lifetime) {
    const shown$ = new Subject();
    const store = createStore((set) => ({
        text: null,
        showToast(key, values) {
            set({text: i18n.t(key, values)});
            shown$.next();
        },
    }));
    lifetime.add(shown$.pipe(switchMap(() => timer(TOAST_DURATION_MS, scheduler))).subscribe(() => store.setState({text: null})));
    return store;
}
