// A stand-in for the X-Plane plugin: `node -r ./scripts/registerBabel.js dev/fakePlugin.js --help`.
import readline from 'node:readline';
import {parseArgs} from 'node:util';
import {parsePort} from 'core/connection/manualAddress';
import {DEFAULT_DISCOVERY_PORT, DEFAULT_PLUGIN_PORT} from 'core/protocol/constants';
import {runConsoleCommand} from './simulator/consoleCommands';
import {startFakePlugin} from './simulator/startFakePlugin';

const USAGE = `Options:
  --aircraft KEY        catalog key of the first aircraft (B738)
  --name NAME           host name to announce (SIM-PC)
  --port N              port to serve on, or 0 for any (${DEFAULT_PLUGIN_PORT})
  --discovery-port N    port to announce to (${DEFAULT_DISCOVERY_PORT})
  --spec-fields-only    act as a minimal version 1 plugin
  --lan                 serve and broadcast on the local network instead of loopback only`;

const OPTIONS = {
    aircraft: {type: 'string', default: 'B738'},
    name: {type: 'string', default: 'SIM-PC'},
    port: {type: 'string', default: String(DEFAULT_PLUGIN_PORT)},
    'discovery-port': {type: 'string', default: String(DEFAULT_DISCOVERY_PORT)},
    'spec-fields-only': {type: 'boolean', default: false},
    lan: {type: 'boolean', default: false},
    help: {type: 'boolean', default: false},
};

function getPortOption(values, optionName) {
    const port = parsePort(values[optionName]);
    if (port === null) {
        throw new Error(`--${optionName} must be an integer from 1 to 65535, got "${values[optionName]}"`);
    }
    return port;
}

function logInput({position, keyId, action, knobPosition}) {
    console.log([position, keyId, action, knobPosition].filter(Boolean).join(' '));
}

async function runFakePlugin() {
    const {values} = parseArgs({options: OPTIONS});
    if (values.help) {
        console.log(USAGE);
        return;
    }
    const plugin = await startFakePlugin({
        port: values.port === '0' ? 0 : getPortOption(values, 'port'),
        discoveryPort: getPortOption(values, 'discovery-port'),
        name: values.name,
        aircraftKey: values.aircraft,
        specFieldsOnly: values['spec-fields-only'],
        lan: values.lan,
        onInput: logInput,
    });
    console.log(
        `Fake plugin "${values.name}" with ${values.aircraft} on UDP ${values.lan ? '0.0.0.0' : '127.0.0.1'}:${plugin.port}. Type "help" for commands.`,
    );
    readline.createInterface({input: process.stdin}).on('line', (line) => line.trim() && console.log(runConsoleCommand(plugin, line)));
}

runFakePlugin().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
});
