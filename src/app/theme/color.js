function toHexByte(value) {
    return Math.round(value).toString(16).padStart(2, '0');
}

/** Returns the `#RRGGBB` `color` with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(color, opacity) {
    return color + toHexByte(opacity * 255);
}
