import {runLongFlight} from '../support/longFlight';
import {runLossyTyping} from '../support/lossyTyping';

test('600 keys through bad Wi-Fi reach the real plugin once and in order, and each result is shown', async () => {
    const {displayDelaysMs, ...counts} = await runLossyTyping({keyCount: 600, keysPerSecond: 15, seed: 1});
    expect(counts).toEqual({lostCount: 0, doubledCount: 0, reorderedCount: 0, inputFailureCount: 0, wrongScreenCount: 0});
    expect(displayDelaysMs).toHaveLength(600);
});

test('a 12-hour flight with aircraft changes and reconnects leaves memory, timers and sockets flat', async () => {
    const samples = await runLongFlight({hourCount: 12});
    // The first hours include compilation and caches.
    expect(samples.at(-1).heapBytes - samples[2].heapBytes).toBeLessThan(1024 * 1024);
    expect(Math.max(...samples.map(({timerCount}) => timerCount))).toBeLessThan(20);
    expect(samples.map(({status, socketCount}) => [status, socketCount])).toEqual(new Array(12).fill(['connected', 2]));
}, 240000);
