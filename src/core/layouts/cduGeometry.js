import {computeScale, computeScrews, splitUnit} from './blockGeometry';
import {computeKeypadGroup} from './keypadGeometry';
import {createCenteredRect, createRect, getCenter} from './rect';
import {computeTextGrid} from './textGrid';

const GLASS_WIDTH_SHARE = 0.79;
const GLASS_PADDING = 4;
const BLOCK_CHROME_HEIGHT = 39;
const STRIP_HEIGHT = 24;
const MIN_STRIP_WIDTH = 280;
const LAMP = {minWidth: 36, widthPerCharacter: 8.4, height: 14, gap: 4};
const LINE_SELECT_REACH_CELLS = 3;

/** The hit areas reach from the block's edge into the glass; each cap is centred on its data row and joined to the glass by a tick. */
function computeLineSelectGroup({layout, side, block, glass, grid, scale}) {
    const isLeft = side === 'left';
    const margin = glass.left;
    const width = grid.left + LINE_SELECT_REACH_CELLS * grid.cellWidth;
    const height = 2 * grid.rowHeight;
    const capWidth = Math.min(0.65 * margin, Math.max(2.2 * grid.cellWidth, 26));
    const capHeight = Math.min(1.4 * grid.rowHeight, 0.9 * capWidth);
    const tickWidth = 0.38 * capWidth;
    const createRowRect = (x, rectWidth, rectHeight) => createCenteredRect({x: isLeft ? x : width - x, y: height / 2}, rectWidth, rectHeight);
    const keys = layout.keys.filter((key) => key.shape === 'lineSelect' && key.col === (isLeft ? 0 : 1));
    return {
        name: side,
        rect: createRect(isLeft ? 0 : block.width - width, grid.top + 1.5 * grid.rowHeight, width, keys.length * height),
        scale,
        cells: keys.map((key) => ({
            key,
            hitRect: createRect(0, key.row * height, width, height),
            capRect: createRowRect(margin - tickWidth - capWidth / 2, capWidth, capHeight),
            tickRect: createRowRect(margin - tickWidth / 2, tickWidth, 1.5 * scale),
            legendSize: capWidth / 2,
        })),
    };
}

function computeSideLamps(lamps, side, strip, scale) {
    const sideLamps = lamps.filter((lamp) => lamp.side === side);
    const widths = sideLamps.map((lamp) => Math.max(LAMP.minWidth, LAMP.widthPerCharacter * lamp.label.length) * scale);
    const getOffset = (index) => widths.slice(0, index).reduce((sum, width) => sum + width + LAMP.gap * scale, 0);
    const left = side === 'left' ? strip.left : strip.left + strip.width - getOffset(widths.length) + LAMP.gap * scale;
    return sideLamps.map((lamp, index) => ({
        lamp,
        rect: createCenteredRect({x: left + getOffset(index) + widths[index] / 2, y: getCenter(strip).y}, widths[index], LAMP.height * scale),
    }));
}

/** See `computeUnitGeometry`. */
export function computeCduGeometry({layout, pixelRatio, ...box}) {
    const {block, keypadRect} = splitUnit(box, {heightShare: 0.49});
    const hasLineSelectKeys = box.arrangement !== 'display';
    const scale = computeScale(block, 300);
    const padding = GLASS_PADDING * scale;
    const maxGlassWidth = hasLineSelectKeys ? GLASS_WIDTH_SHARE * block.width : block.width - 3 * padding;
    const textGrid = computeTextGrid({layout, pixelRatio, maxWidth: maxGlassWidth - 2 * padding, maxHeight: block.height - BLOCK_CHROME_HEIGHT * scale});

    const stripHeight = STRIP_HEIGHT * scale;
    const glassCenter = {x: block.width / 2, y: (block.height - stripHeight) / 2 + scale};
    const grid = {...textGrid, ...createCenteredRect(glassCenter, textGrid.width, textGrid.height)};
    const glass = createCenteredRect(glassCenter, grid.width + 2 * padding, grid.height + 2 * padding);
    const glassBottom = glass.top + glass.height;
    const stripWidth = Math.max(glass.width, Math.min(MIN_STRIP_WIDTH * scale, block.width - 2 * padding));
    const strip = createRect((block.width - stripWidth) / 2, glassBottom + 2.5 * scale, stripWidth, stripHeight);

    const lineSelectGroups = hasLineSelectKeys ? ['left', 'right'].map((side) => computeLineSelectGroup({layout, side, block, glass, grid, scale})) : [];
    const screwInset = lineSelectGroups.length > 0 && getCenter(lineSelectGroups[0].cells[0].capRect).x + scale;
    return {
        scale,
        bezel: block,
        glass,
        grid,
        band: {...strip, top: glassBottom},
        nameplate: createCenteredRect(getCenter(strip), strip.width - 4 * (LAMP.minWidth + LAMP.gap) * scale, stripHeight),
        lamps: ['left', 'right'].flatMap((side) => computeSideLamps(layout.lamps, side, strip, scale)),
        screws: hasLineSelectKeys ? computeScrews(block, screwInset, grid.top + grid.rowHeight / 2) : [],
        keyGroups: keypadRect ? [...lineSelectGroups, computeKeypadGroup(layout, keypadRect)] : lineSelectGroups,
    };
}
