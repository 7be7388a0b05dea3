import {clamp, createRect} from 'core/layouts/rect';

const ASPECT = 3 / 4;
const BASE_HEIGHT = 104;

/** Returns the part of a unit's display block that has no key: the bezel between the two line-select columns. */
export function getKeyFreeRect({bezel, keyGroups}) {
    const leftGroup = keyGroups.find((group) => group.name === 'left');
    const inset = leftGroup ? leftGroup.rect.width : 0;
    return createRect(bezel.left + inset, bezel.top, bezel.width - 2 * inset, bezel.height);
}

/** Returns the overlay's size, and how far it can travel from the top left corner of `area`. */
export function getOverlayBox(area, scale) {
    const height = Math.min(BASE_HEIGHT * scale, area.height, area.width / ASPECT);
    const width = height * ASPECT;
    return {width, height, travelX: area.width - width, travelY: area.height - height};
}

/** Returns `placement` after a drag. Its `x` and `y` are shares of the travel, so it stays valid when the unit is resized. */
export function movePlacement(placement, {changeX, changeY}, {travelX, travelY}) {
    const moveShare = (share, change, travel) => (travel > 0 ? clamp(share + change / travel, 0, 1) : share);
    return {x: moveShare(placement.x, changeX, travelX), y: moveShare(placement.y, changeY, travelY)};
}
