import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {act, render, screen} from '@testing-library/react-native';
import {createStore} from 'zustand';
import {getLayout} from 'core/layouts';
import 'app/strings/i18n';
import {ThemeContext, themes} from 'app/theme';
import {Unit} from 'app/unit';

export function createCduFrame(fields) {
    return {kind: 'cdu', position: 'pilot', seq: 1, isSupported: true, rows: [], styles: [], effects: [], lamps: {}, ...fields};
}

export function createInsFrame(fields) {
    const blankFields = {left: '', right: '', wptDisplay: 0, lamps: {}, selector: null, thumbwheel: null, rows: null};
    return {kind: 'ins', position: 'pilot', seq: 1, isSupported: true, ...blankFields, ...fields};
}

/** Renders the pilot's unit. `inputLog` lists its key and knob callbacks in order, as in `down K` or `SELECTOR WPT 1`. */
export async function renderUnit({layoutId = 'modern', frame, preset = 'standard', ...initialProps} = {}) {
    const frameStore = createStore(() => ({pilot: frame}));
    const inputLog = [];
    let props = {
        layout: getLayout(layoutId),
        position: 'pilot',
        width: 390,
        height: 675,
        frameStore,
        linkState: 'connected',
        hostName: 'SIM-PC',
        getKeyState: () => 'enabled',
        onKeyDown: (_, key) => inputLog.push(`down ${key.id}`),
        onKeyUp: (_, key) => inputLog.push(`up ${key.id}`),
        onKnobTurn: (_, {knobId, knobPosition, stepCount}) => inputLog.push(`${knobId} ${knobPosition} ${stepCount}`),
        ...initialProps,
    };
    const createElement = () => (
        <GestureHandlerRootView>
            <ThemeContext value={themes[preset]}>
                <Unit {...props} />
            </ThemeContext>
        </GestureHandlerRootView>
    );
    // The Reduce Motion setting arrives asynchronously after each mount.
    const flushPromises = () => act(async () => {});

    render(createElement());
    await flushPromises();
    return {
        inputLog,
        setFrame: (nextFrame, position = 'pilot') => act(async () => frameStore.setState({[position]: nextFrame})),
        async setProps(changedProps) {
            props = {...props, ...changedProps};
            screen.rerender(createElement());
            await flushPromises();
        },
    };
}
