import {runLongFlight} from '../support/longFlight';
import {runLossyTyping} from '../support/lossyTyping';
import {attachSteppedPlugin} from '../support/steppedPlugin';
import {createVirtualCockpit, HOST_ENDPOINT} from '../support/virtualCockpit';

test('600 keys through bad Wi-Fi reach the real plugin once and in order, and each result is shown', async () => {
    const {displayDelaysMs, ...counts} = await runLossyTyping({keyCount: 600, keysPerSecond: 15, seed: 1});
    expect(counts).toEqual({lostCount: 0, doubledCount: 0, reorderedCount: 0, inputFailureCount: 0, wrongScreenCount: 0});
    expect(displayDelaysMs).toHaveLength(600);
});

test.each(['modern', 'legacy'])('the %s engine types 12 full scratchpads into an aircraft with dataref keys at 20 fps', async (engine) => {
    const fps = 20;
    const cockpit = createVirtualCockpit({engine});
    const plugin = await attachSteppedPlugin(cockpit, {aircraftKey: 'B757_FLIGHTFACTOR', fps});
    const runs = new Array(12).fill([...'ALLO'.repeat(6)]);
    async function runSeconds(durationS) {
        for (let index = 0; index < durationS * fps; index++) {
            await plugin.runFrame();
        }
    }
    try {
        cockpit.link.connect({...HOST_ENDPOINT, installationId: null});
        await runSeconds(1);
        for (const keyIds of runs) {
            cockpit.link.typeKeys({position: 'pilot', keyIds});
            await runSeconds(2.5);
        }
        await runSeconds(1);
    } finally {
        await plugin.close();
    }
    expect(plugin.datarefWrites.filter(({value}) => value === 1).map(({name}) => name.at(-1))).toEqual(runs.flat());
});

test('a 12-hour flight with aircraft changes and reconnects leaves memory, timers and sockets flat', async () => {
    const samples = await runLongFlight({hourCount: 12});
    // The first hours include compilation and caches.
    expect(samples.at(-1).heapBytes - samples[2].heapBytes).toBeLessThan(1024 * 1024);
    expect(Math.max(...samples.map(({timerCount}) => timerCount))).toBeLessThan(20);
    expect(samples.map(({status, socketCount}) => [status, socketCount])).toEqual(new Array(12).fill(['connected', 2]));
}, 240000);
