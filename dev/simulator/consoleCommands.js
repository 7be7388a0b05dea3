import {POSITIONS} from 'core/protocol/constants';
import {CATALOG_PROFILES} from './aircraft';

class UsageError extends Error {}

function requireArgument(isValid) {
    if (!isValid) {
        throw new UsageError();
    }
}

function parseSwitch(text = 'on') {
    requireArgument(text === 'on' || text === 'off');
    return text === 'on';
}

const COMMANDS = {
    aircraft: {
        usage: 'aircraft KEY',
        summary: 'load a catalog aircraft, or an unknown one such as ICAO:C172',
        run(plugin, [key]) {
            requireArgument(key);
            plugin.setAircraft(key.toUpperCase());
            return `Loaded ${CATALOG_PROFILES.find((profile) => profile.key === key.toUpperCase())?.displayName ?? 'an aircraft that the catalog lacks'}.`;
        },
    },
    list: {
        usage: 'list',
        summary: 'list the catalog aircraft',
        run: () => CATALOG_PROFILES.map(({key, displayName}) => `${key.padEnd(20)}${displayName}`).join('\n'),
    },
    press: {
        usage: 'press POSITION KEY...',
        summary: 'press keys in the cockpit, as in "press pilot K S E A L1"',
        run(plugin, [position, ...keyIds]) {
            requireArgument(POSITIONS.includes(position) && keyIds.length > 0);
            keyIds.forEach((keyId) => plugin.pressKey(position, keyId.toUpperCase()));
            return 'Pressed.';
        },
    },
    test: {
        usage: 'test',
        summary: 'show every color, size, effect and glyph on each CDU',
        run(plugin) {
            POSITIONS.forEach((position) => plugin.pressKey(position, 'DISPLAY_TEST'));
            return 'Showing the display test.';
        },
    },
    silent: {
        usage: 'silent [on|off]',
        summary: 'stop sending and receiving',
        run(plugin, [state]) {
            plugin.setSilent(parseSwitch(state));
            return parseSwitch(state) ? 'Silent until "silent off".' : 'Answering again.';
        },
    },
    reorder: {
        usage: 'reorder [on|off]',
        summary: 'send datagrams out of order',
        run(plugin, [state]) {
            plugin.setReordering(parseSwitch(state));
            return parseSwitch(state) ? 'Reordering until "reorder off".' : 'Sending in order.';
        },
    },
    drop: {
        usage: 'drop PERCENT',
        summary: 'lose 0 to 100 % of the datagrams in each direction',
        run(plugin, [percentText]) {
            const percent = Number(percentText);
            requireArgument(percent >= 0 && percent <= 100);
            plugin.setDropRate(percent / 100);
            return `Dropping ${percent} %.`;
        },
    },
    restart: {
        usage: 'restart',
        summary: 'forget every client and count from 0',
        run(plugin) {
            plugin.restart();
            return 'Restarted.';
        },
    },
    help: {
        usage: 'help',
        summary: 'show this list',
        run: () =>
            Object.values(COMMANDS)
                .map(({usage, summary}) => `${usage.padEnd(24)}${summary}`)
                .join('\n'),
    },
};

/** Applies one line of console input to a `startFakePlugin` result, and returns the text to print. */
export function runConsoleCommand(plugin, line) {
    const [commandName, ...commandArguments] = line.trim().split(/\s+/);
    if (!Object.hasOwn(COMMANDS, commandName)) {
        return `Unknown command "${commandName}". Type "help" for the list.`;
    }
    try {
        return COMMANDS[commandName].run(plugin, commandArguments);
    } catch (error) {
        if (error instanceof UsageError) {
            return `Usage: ${COMMANDS[commandName].usage}`;
        }
        throw error;
    }
}
