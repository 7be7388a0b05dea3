function moveToward(point, target, distance) {
    const fraction = distance / Math.hypot(target.x - point.x, target.y - point.y);
    return `${point.x + (target.x - point.x) * fraction} ${point.y + (target.y - point.y) * fraction}`;
}

/** Returns the SVG path of the polygon through `points`, with each corner rounded by `radius`. */
export function createRoundedPolygonPath(points, radius) {
    const corners = points.map((point, index) => {
        const previous = points[(index + points.length - 1) % points.length];
        const next = points[(index + 1) % points.length];
        return `${moveToward(point, previous, radius)}Q${point.x} ${point.y} ${moveToward(point, next, radius)}`;
    });
    return `M${corners.join('L')}Z`;
}
