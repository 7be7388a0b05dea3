import {computeScale, computeScrews, splitUnit} from './blockGeometry';
import {computeKeypadGroup} from './keypadGeometry';
import {createCenteredRect, createRect, insetRect, splitIntoColumns} from './rect';
import {computeTextGrid} from './textGrid';

const MARGIN = 10;
const GAP = 7;
const HEADER_HEIGHT = 30;
const LTN92 = {glassPadding: 9, lampHeight: 22, footerHeight: 44};
const CIVA = {fieldHeight: 82, lampHeight: 27, displayHeight: 159, blockHeight: 371, leftFieldShare: 0.467, waypointPanelShare: 0.28};
const MAX_DISPLAY_ONLY_SCALE = 3.5;

function pairLamps(lamps, rect, gap) {
    return splitIntoColumns(rect, lamps.length, gap).map((lampRect, index) => ({lamp: lamps[index], rect: lampRect}));
}

/** See `computeUnitGeometry`. */
export function computeLtn92Geometry({layout, pixelRatio, ...box}) {
    const {block, keypadRect} = splitUnit(box, {heightShare: 0.415});
    const scale = computeScale(block, 280);
    const [headerHeight, footerHeight, padding] = [HEADER_HEIGHT, LTN92.footerHeight, LTN92.glassPadding].map((length) => length * scale);
    const textGrid = computeTextGrid({
        layout,
        pixelRatio,
        maxWidth: block.width - 2 * (MARGIN * scale + padding),
        maxHeight: block.height - headerHeight - footerHeight - 2 * padding,
    });
    const center = {x: block.width / 2, y: (block.height + headerHeight - footerHeight) / 2};
    const grid = {...textGrid, ...createCenteredRect(center, textGrid.width, textGrid.height)};
    const glass = insetRect(grid, -padding);
    const glassBottom = glass.top + glass.height;
    const header = {...glass, top: glass.top - headerHeight, height: headerHeight};
    return {
        scale,
        bezel: block,
        glass,
        grid,
        band: {...glass, top: glassBottom, height: (MARGIN + LTN92.lampHeight + 2) * scale},
        nameplate: insetRect(header, 2 * padding, 0),
        lamps: pairLamps(layout.lamps, {...glass, top: glassBottom + MARGIN * scale, height: LTN92.lampHeight * scale}, GAP * scale),
        screws: computeScrews(glass, 8 * scale, header.top + headerHeight / 2),
        keyGroups: keypadRect ? [computeKeypadGroup(layout, keypadRect)] : [],
    };
}

/** The two panels under the CIVA's lamps: FROM-TO with the thumbwheel, and the data selector. */
function computeCivaControls(rect, scale) {
    const waypointWidth = CIVA.waypointPanelShare * rect.width;
    const waypointPanel = {...rect, width: waypointWidth};
    const selectorPanel = {...rect, left: rect.left + waypointWidth + GAP * scale, width: rect.width - waypointWidth - GAP * scale};
    const content = insetRect(waypointPanel, MARGIN * scale, 0);
    const captionHeight = 26 * scale;
    const freeHeight = rect.height - 2 * captionHeight - (MARGIN + 4) * scale;
    const fromTo = {...content, top: rect.top + captionHeight, height: freeHeight / 3};
    const thumbwheel = {...content, top: fromTo.top + fromTo.height + captionHeight + 4 * scale, height: freeHeight - fromTo.height};
    return {waypointPanel, selectorPanel, fromTo, thumbwheel};
}

/** See `computeUnitGeometry`. `fields` are the two segment displays inside `glass`; only the `full` arrangement has `controls`. */
export function computeCivaGeometry({layout, ...box}) {
    const {block, keypadRect} = splitUnit(box, {heightShare: 0.55, widthShareRange: [0.58, 0.58]});
    const scale = keypadRect ? computeScale(block, CIVA.blockHeight) : computeScale(block, CIVA.displayHeight, MAX_DISPLAY_ONLY_SCALE);
    const displayHeight = CIVA.displayHeight * scale;
    const gap = GAP * scale;
    const top = keypadRect ? 0 : (block.height - displayHeight) / 2;
    const glassWidth = Math.min(block.width - 2 * MARGIN * scale, 520 * scale);
    const glass = createRect((block.width - glassWidth) / 2, top + HEADER_HEIGHT * scale, glassWidth, CIVA.fieldHeight * scale);
    const glassBottom = glass.top + glass.height;
    const leftField = {...glass, width: CIVA.leftFieldShare * glass.width - gap / 2};
    const rightField = {...glass, left: glass.left + leftField.width + gap, width: glass.width - leftField.width - gap};
    const lampRow = {top: glassBottom + 9 * scale, height: CIVA.lampHeight * scale};
    const bottomMargin = keypadRect?.top === 0 ? gap : gap / 2;
    return {
        scale,
        bezel: keypadRect ? {...block, height: displayHeight} : block,
        glass,
        fields: {left: leftField, right: rightField},
        band: {...glass, top: glassBottom, height: lampRow.top + lampRow.height + 2 * scale - glassBottom},
        nameplate: {...leftField, ...lampRow},
        isNameplateLeftAligned: true,
        lamps: pairLamps(layout.lamps, {...rightField, ...lampRow}, gap),
        screws: computeScrews(glass, 8 * scale, glass.top - (HEADER_HEIGHT / 2) * scale),
        controls: keypadRect && computeCivaControls(createRect(gap, displayHeight, block.width - 2 * gap, block.height - displayHeight - bottomMargin), scale),
        keyGroups: keypadRect ? [computeKeypadGroup(layout, keypadRect)] : [],
    };
}
