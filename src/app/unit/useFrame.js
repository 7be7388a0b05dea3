import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import {canDrawFrame} from 'core/layouts/frameSupport';

/** `{frameStore, position, layout}` of the enclosing unit, where `layout` is the one that it draws. */
export const FrameSourceContext = createContext(null);

/** Subscribes to the part of the unit's frame that `select` returns. `select` receives null while there is no frame that the unit can draw. */
export function useFrame(select) {
    const {frameStore, position, layout} = useContext(FrameSourceContext);
    return useStore(frameStore, (frames) => select(canDrawFrame(layout, frames[position]) ? frames[position] : null));
}
