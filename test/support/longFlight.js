import v8 from 'node:v8';
import vm from 'node:vm';
import {createLossModel} from './lossModel';
import {connectVirtualCockpit} from './virtualCockpit';

const AIRCRAFT_KEYS = ['B738', 'MD11', 'CIVA', 'A320_TOLISS', 'B742_FELIS_LTN92', 'ICAO:C172'];
const LEG_DURATION_MS = 3600000 / AIRCRAFT_KEYS.length;
const OUTAGE_DURATION_MS = 15000;
const TYPING_DURATION_MS = 5000;

function getRetainedHeapBytes() {
    v8.setFlagsFromString('--expose-gc');
    vm.runInNewContext('gc')();
    return process.memoryUsage().heapUsed;
}

/**
 * Simulates `hourCount` hours of the app's core against the fake plugin, on a slightly lossy link. Every ten minutes bring
 * an aircraft change, typing, a sleep, an outage and a plugin restart. Returns one sample for the end of each hour.
 */
export async function runLongFlight({hourCount}) {
    const cockpit = await connectVirtualCockpit({isRecording: false});
    const {link, device, current, plugin, network, scheduler, advanceTime} = cockpit;
    const getDelaysMs = createLossModel({lossRate: 0.02, duplicateRate: 0.02, jitterMs: 10, seed: 1});
    const samples = [];

    async function flyLeg(aircraftKey) {
        plugin.setAircraft(aircraftKey);
        link.typeKeys({position: 'pilot', keyIds: [...'KSEA123', 'L1', 'EXEC']});
        await advanceTime(TYPING_DURATION_MS);
        cockpit.tapKeys('A', 'CLR');

        device.isForeground$.next(false);
        device.isForeground$.next(true);

        cockpit.loseDatagrams(() => true);
        await advanceTime(OUTAGE_DURATION_MS);
        network.getDelaysMs = getDelaysMs;
        plugin.restart();
        await advanceTime(LEG_DURATION_MS - TYPING_DURATION_MS - OUTAGE_DURATION_MS);
    }

    for (let hour = 0; hour < hourCount; hour++) {
        for (const aircraftKey of AIRCRAFT_KEYS) {
            await flyLeg(aircraftKey);
        }
        samples.push({
            heapBytes: getRetainedHeapBytes(),
            timerCount: scheduler.getPendingCount(),
            socketCount: network.getOpenSockets().length,
            status: current.status,
        });
    }
    link.dispose();
    plugin.close();
    return samples;
}
