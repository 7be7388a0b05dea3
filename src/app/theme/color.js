function toHexByte(value) {
    return Math.round(value).toString(16).padStart(2, '0');
}

/** Returns the `#RRGGBB` `color` with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(color, opacity) {
    return color + toHexByte(opacity * 255);
}

/** Returns the `#RRGGBB` `color` mixed with `blackFraction` (0 to 1) of black. */
export function mixWithBlack(color, blackFraction) {
    const channels = color.match(/\w\w/g).map((hex) => parseInt(hex, 16) * (1 - blackFraction));
    return `#${channels.map(toHexByte).join('')}`;
}
