const MAX_SAMPLE_COUNT = 16;

/**
 * Converts local steady time to the plugin's time. A delayed `hello` can only make the offset between the clocks
 * look smaller, so the largest recent offset is the most accurate one.
 */
export function createPluginClock() {
    let offsetsMs = [];

    return {
        addSample(pluginTimeMs, localTimeMs) {
            offsetsMs = [...offsetsMs, pluginTimeMs - localTimeMs].slice(-MAX_SAMPLE_COUNT);
        },
        /** Returns undefined before the first sample. */
        toPluginTimeMs: (localTimeMs) => (offsetsMs.length > 0 ? Math.round(localTimeMs + Math.max(...offsetsMs)) : undefined),
    };
}
