import {CDU_LAYOUTS} from './cduLayouts';
import {INS_LAYOUTS} from './insLayouts';

const layoutsById = new Map([...CDU_LAYOUTS, ...INS_LAYOUTS].map((layout) => [layout.id, layout]));

/** Every layout id, in the order of the layout picker. */
export const LAYOUT_IDS = [...layoutsById.keys()];

/** The layout of an aircraft that the catalog lacks. */
export const GENERIC_LAYOUT_ID = 'generic';

/** Returns the layout with this `id`, always the same object. Throws if `id` is not in `LAYOUT_IDS`. */
export function getLayout(id) {
    const layout = layoutsById.get(id);
    if (!layout) {
        throw new RangeError(`Unknown layout id "${id}"; expected one of ${LAYOUT_IDS.join(', ')}.`);
    }
    return layout;
}
