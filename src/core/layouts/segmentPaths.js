/** A digit is 18 × 38 in path units, and cells are 23.5 apart. */
const WIDTH = 18;
const HEIGHT = 38;
const PITCH = 23.5;
const HALF_STROKE = 0.095 * WIDTH;
const JOINT_GAP = 0.55;
const SLANT = Math.tan((5 * Math.PI) / 180);
const DEGREE_RADIUS = 2.7;
/** A mark needs more room than the gap between two digits. */
const DEGREE_ADVANCE = 5;
const POINT_ADVANCE = 3;
const MARGIN = 5;

const [LEFT, RIGHT, TOP, MIDDLE, BOTTOM] = [HALF_STROKE, WIDTH - HALF_STROKE, HALF_STROKE, HEIGHT / 2, HEIGHT - HALF_STROKE];

/** The end points of each segment. `r` is the diagonal leg that tells R from A. */
const SEGMENTS = {
    a: [LEFT, TOP, RIGHT, TOP],
    b: [RIGHT, TOP, RIGHT, MIDDLE],
    c: [RIGHT, MIDDLE, RIGHT, BOTTOM],
    d: [LEFT, BOTTOM, RIGHT, BOTTOM],
    e: [LEFT, MIDDLE, LEFT, BOTTOM],
    f: [LEFT, TOP, LEFT, MIDDLE],
    g: [LEFT, MIDDLE, RIGHT, MIDDLE],
    r: [LEFT + 4, MIDDLE + 2, RIGHT + 1, HEIGHT],
};

const SEGMENTS_BY_CHARACTER = {
    0: 'abcdef',
    1: 'bc',
    2: 'abdeg',
    3: 'abcdg',
    4: 'bcfg',
    5: 'acdfg',
    6: 'acdefg',
    7: 'abc',
    8: 'abcdefg',
    9: 'abcdfg',
    A: 'abcefg',
    L: 'def',
    R: 'abefgr',
    '-': 'g',
};

function formatPoint(x, y) {
    return `${(x + (MIDDLE - y) * SLANT).toFixed(2)} ${y.toFixed(2)}`;
}

/** A segment is a hexagon around the line between its end points. */
function createSegmentPath([startX, startY, endX, endY], left) {
    const length = Math.hypot(endX - startX, endY - startY);
    const [directionX, directionY] = [(endX - startX) / length, (endY - startY) / length];
    const [near, far] = [JOINT_GAP, length - JOINT_GAP];
    const corners = [
        [near, 0],
        [near + HALF_STROKE, HALF_STROKE],
        [far - HALF_STROKE, HALF_STROKE],
        [far, 0],
        [far - HALF_STROKE, -HALF_STROKE],
        [near + HALF_STROKE, -HALF_STROKE],
    ];
    const points = corners.map(([along, across]) =>
        formatPoint(left + startX + along * directionX - across * directionY, startY + along * directionY + across * directionX),
    );
    return `M${points.join('L')}Z`;
}

function createCirclePath(x, y, radius) {
    return `M${formatPoint(x - radius, y)}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

function createCharacterPath(character, left) {
    return Array.from(SEGMENTS_BY_CHARACTER[character] ?? '', (name) => createSegmentPath(SEGMENTS[name], left)).join('');
}

/**
 * Returns `{viewBox, litPath, unlitPath}` for seven-segment `cells`. The paths need the even-odd fill rule, which hollows the degree sign.
 * The view box always has room for one mark of each kind, so the digits keep their size when the marks change.
 */
export function createSegmentPaths(cells) {
    let left = 0;
    let litPath = '';
    let unlitPath = '';
    for (const {character, hasPoint, hasDegree} of cells) {
        litPath += createCharacterPath(character, left);
        unlitPath += createCharacterPath(character === '-' ? '-' : '8', left);
        if (hasPoint) {
            litPath += createCirclePath(left + (WIDTH + PITCH + POINT_ADVANCE) / 2, BOTTOM, 2.1);
        }
        if (hasDegree) {
            const x = left + (WIDTH + PITCH + DEGREE_ADVANCE) / 2;
            litPath += createCirclePath(x, DEGREE_RADIUS, DEGREE_RADIUS + 0.5) + createCirclePath(x, DEGREE_RADIUS, DEGREE_RADIUS - 1.1);
        }
        left += PITCH + Math.max(hasDegree ? DEGREE_ADVANCE : 0, hasPoint ? POINT_ADVANCE : 0);
    }
    const width = Math.max(left, cells.length * PITCH + DEGREE_ADVANCE + POINT_ADVANCE) + MARGIN;
    const origin = (left - (PITCH - WIDTH) - width) / 2;
    return {viewBox: `${origin} ${-MARGIN} ${width} ${HEIGHT + 2 * MARGIN}`, litPath, unlitPath};
}
