import {shallow} from 'zustand/shallow';

/** Applies the preferences that act outside the screens, now and after each change. */
export function applyPreferences({services, link, preferencesStore}) {
    function watchPreferences(select, apply) {
        apply(select(preferencesStore.getState()));
        preferencesStore.subscribe((preferences, previous) => {
            if (!shallow(select(preferences), select(previous))) {
                apply(select(preferences));
            }
        });
    }

    watchPreferences(({engine, listenPort}) => ({engine, listenPort}), link.configure);
    watchPreferences(
        ({keepAwake}) => keepAwake,
        (isEnabled) => services.device.setKeepAwake(isEnabled),
    );
    watchPreferences(
        ({clickSound}) => clickSound,
        (isEnabled) => isEnabled && services.keyClick.preload(),
    );
}
