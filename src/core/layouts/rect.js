/** Returns a rectangle in points. Its fields are also valid style properties. */
export function createRect(left, top, width, height) {
    return {left, top, width, height};
}

export function createCenteredRect({x, y}, width, height) {
    return createRect(x - width / 2, y - height / 2, width, height);
}

export function getCenter({left, top, width, height}) {
    return {x: left + width / 2, y: top + height / 2};
}

/** `degrees` run clockwise from straight up. */
export function getPolarPoint(center, radius, degrees) {
    const radians = (degrees * Math.PI) / 180;
    return {x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians)};
}

export function insetRect({left, top, width, height}, horizontalInset, verticalInset = horizontalInset) {
    return createRect(left + horizontalInset, top + verticalInset, width - 2 * horizontalInset, height - 2 * verticalInset);
}

/** Returns `rect` in the coordinates of `parentRect`. */
export function toLocalRect(rect, parentRect) {
    return {...rect, left: rect.left - parentRect.left, top: rect.top - parentRect.top};
}

/** Divides `rect` into `count` rectangles of equal width, `gap` apart. */
export function splitIntoColumns(rect, count, gap) {
    const width = (rect.width - (count - 1) * gap) / count;
    return Array.from({length: count}, (_, index) => ({...rect, left: rect.left + index * (width + gap), width}));
}

/** The left and top edges belong to `rect`, the right and bottom edges to its neighbours. */
export function containsPoint({left, top, width, height}, {x, y}) {
    return x >= left && x < left + width && y >= top && y < top + height;
}

export function clamp(value, minimum, maximum) {
    return Math.min(Math.max(value, minimum), maximum);
}
