export const MAX_HISTORY_LENGTH = 60;
// The latency survives two lost pongs in a row.
const LATENCY_SAMPLE_COUNT = 3;
const MAX_LATENCY_MS = 10000;

/** Counts packets and round-trip times. `takeSample` is to be called once a second. */
export function createTrafficMeter() {
    let packetCount = 0;
    let lastPingAtMs = -Infinity;
    let currentLatencyMs = null;
    let latencyHistoryMs = [];

    return {
        recordPacket() {
            packetCount += 1;
        },
        /** Ignores a duplicated or reordered pong, and one whose `sentAtMs` cannot be from a recent ping. */
        recordPong(sentAtMs, nowMs) {
            const latencyMs = nowMs - sentAtMs;
            if (sentAtMs > lastPingAtMs && latencyMs >= 0 && latencyMs <= MAX_LATENCY_MS) {
                lastPingAtMs = sentAtMs;
                currentLatencyMs = Math.round(latencyMs);
            }
        },
        takeSample() {
            latencyHistoryMs = [...latencyHistoryMs, currentLatencyMs].slice(-MAX_HISTORY_LENGTH);
            const recentLatenciesMs = latencyHistoryMs.slice(-LATENCY_SAMPLE_COUNT).filter((latencyMs) => latencyMs !== null);
            const sample = {latencyMs: recentLatenciesMs.pop() ?? null, latencyHistoryMs, packetsPerSecond: packetCount};
            packetCount = 0;
            currentLatencyMs = null;
            return sample;
        },
    };
}
