import {BAD_WIFI, createLossModel, createRandom} from './lossModel';
import {getScratchpad} from './observedLink';
import {attachSteppedPlugin} from './steppedPlugin';
import {createVirtualCockpit, HOST_ENDPOINT} from './virtualCockpit';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const WAYPOINT_LENGTH = 9;
const FIRST_WAYPOINT = 'SUMMA';
const SETTLE_DURATION_MS = 3000;

/** Random waypoint names, each entered with L1. Every key leads to a screen that no other key does. */
function createKeystrokes(keyCount, seed) {
    const getRandom = createRandom(seed);
    let waypoint = FIRST_WAYPOINT;
    let scratchpad = '';
    return Array.from({length: keyCount}, () => {
        if (scratchpad.length === WAYPOINT_LENGTH) {
            [waypoint, scratchpad] = [scratchpad, ''];
            return {keyId: 'L1', command: 'sim/FMS/ls_1l', screenId: `${waypoint}/`};
        }
        const letter = LETTERS[Math.floor(getRandom() * LETTERS.length)];
        scratchpad += letter;
        return {keyId: letter, command: `sim/FMS/key_${letter}`, screenId: `${waypoint}/${scratchpad}`};
    });
}

function getScreenId(frame) {
    return `${frame.rows[2].split(' ')[0]}/${getScratchpad(frame)}`;
}

/** Returns how many items of `first` have no counterpart in `second`. */
function countSurplus(first, second) {
    const countIn = (items, item) => items.filter((other) => other === item).length;
    return [...new Set(first)].reduce((sum, item) => sum + Math.max(0, countIn(first, item) - countIn(second, item)), 0);
}

/**
 * Types `keyCount` keys from the app's core into the real plugin through a seeded bad Wi-Fi link, on a virtual clock.
 * A key's display delay lasts from its press until the app shows its result, or that of a later key.
 */
export async function runLossyTyping({keyCount, keysPerSecond, seed}) {
    const cockpit = createVirtualCockpit();
    const {link, current, scheduler, network} = cockpit;
    const plugin = await attachSteppedPlugin(cockpit);
    const keystrokes = createKeystrokes(keyCount, seed);
    const typedCountByScreenId = new Map([[`${FIRST_WAYPOINT}/`, 0], ...keystrokes.map(({screenId}, index) => [screenId, index + 1])]);
    const pressTimesMs = [];
    const displayDelaysMs = [];
    let wrongScreenCount = 0;

    function checkFrame(frame) {
        const typedCount = typedCountByScreenId.get(getScreenId(frame)) ?? -1;
        wrongScreenCount += typedCount < displayDelaysMs.length ? 1 : 0;
        while (displayDelaysMs.length < typedCount) {
            displayDelaysMs.push(scheduler.now() - pressTimesMs[displayDelaysMs.length]);
        }
    }

    function pressNextKey() {
        cockpit.tapKeys(keystrokes[pressTimesMs.length].keyId);
        if (pressTimesMs.push(scheduler.now()) < keyCount) {
            // The random part keeps the presses from locking to one phase of the simulator's frames.
            scheduler.schedule(pressNextKey, (1000 / keysPerSecond) * (0.9 + 0.2 * getRandom()));
        }
    }

    async function runFramesFor(durationMs) {
        const endMs = scheduler.now() + durationMs;
        while (scheduler.now() < endMs) {
            await plugin.runFrame();
        }
    }

    const getRandom = createRandom(seed + 1);
    try {
        network.getDelaysMs = createLossModel({...BAD_WIFI, seed: seed + 2});
        link.frames$.subscribe(({pilot}) => pilot && checkFrame(pilot));
        link.connect(HOST_ENDPOINT);
        await runFramesFor(SETTLE_DURATION_MS);
        pressNextKey();
        while (pressTimesMs.length < keyCount) {
            await plugin.runFrame();
        }
        await runFramesFor(SETTLE_DURATION_MS);
    } finally {
        link.dispose();
        await plugin.close();
    }

    const expectedCommands = keystrokes.map(({command}) => command);
    const executedCommands = plugin.commands.map(({name}) => name);
    return {
        lostCount: countSurplus(expectedCommands, executedCommands),
        doubledCount: countSurplus(executedCommands, expectedCommands),
        // A lost or doubled key also shifts every key after it.
        reorderedCount: executedCommands.filter((command, index) => command !== expectedCommands[index]).length,
        inputFailureCount: current.inputFailureCount,
        wrongScreenCount,
        displayDelaysMs,
    };
}
