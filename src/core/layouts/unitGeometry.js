import {computeCduGeometry} from './cduGeometry';
import {computeCivaGeometry, computeLtn92Geometry} from './insGeometry';

const GEOMETRY_FUNCTIONS = {cdu: computeCduGeometry, civa: computeCivaGeometry, ltn92: computeLtn92Geometry};

/**
 * Positions every part of `layout` in a unit of `width` × `height` points. `arrangement` is `full`, `lineSelect` or `display`.
 *
 * The result has `scale` (the factor for fixed sizes), the rectangles `bezel` (the area of the long press and the swipe, at the origin),
 * `glass`, `band` (the status message) and `nameplate`, `lamps: [{lamp, rect}]`, `screws`, `keyGroups` and, for a text display, `grid`.
 */
export function computeUnitGeometry({layout, width, height, arrangement, pixelRatio}) {
    return GEOMETRY_FUNCTIONS[layout.unitKind]({layout, width, height, arrangement, pixelRatio});
}
