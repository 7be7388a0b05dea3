/** Returns the nearest-rank percentile of `values`. `fraction` is in (0, 1]. */
export function getPercentile(values, fraction) {
    return [...values].sort((first, second) => first - second)[Math.ceil(values.length * fraction) - 1];
}
