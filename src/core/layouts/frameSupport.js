import {getLayout} from './index';

/** Returns the kind of unit that can draw `frame`. */
function getUnitKind(frame) {
    if (frame.kind === 'cdu') {
        return 'cdu';
    }
    return frame.rows ? 'ltn92' : 'civa';
}

/** Returns true if `frame` exists, has a readable display and belongs to the kind of unit that `layout` draws. */
export function canDrawFrame(layout, frame) {
    return Boolean(frame?.isSupported) && getUnitKind(frame) === layout.unitKind;
}

/** Returns the layout whose controls are drawn for `frame`: `layout`, except that an LTN-92 without text rows takes the CIVA's. */
export function resolveDrawnLayout(layout, frame) {
    const civaLayout = getLayout('civa');
    return layout.unitKind === 'ltn92' && canDrawFrame(civaLayout, frame) ? civaLayout : layout;
}
