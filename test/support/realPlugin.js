import {spawn} from 'node:child_process';
import {EventEmitter, once} from 'node:events';
import path from 'node:path';
import readline from 'node:readline';
import {findFreeUdpPort} from './freePort';

const HOST_SCRIPT = path.join(__dirname, '../../plugin/dev/run_host.py');

/**
 * Runs the real plugin on the fake X-Plane host, on loopback. `commands` (`{name, phase}`), `datarefWrites`
 * (`{name, index, value}`) and `logLines` are live arrays. Without `discoveryPort` it announces to an unused port.
 *
 * @param options.isStepped Time advances only through `stepFrames`.
 * @param options.redrawsEarly The aircraft redraws before the flight model instead of at the end of the frame.
 * @param options.namespaceCommand A command prefix that enters a network namespace, where the plugin then broadcasts.
 */
export async function startRealPlugin({
    aircraftKey = 'B738',
    xplaneVersion = 12,
    port = 0,
    discoveryPort,
    name = 'SIM-PC',
    fps = 60,
    isStepped = false,
    redrawsEarly = false,
    namespaceCommand = [],
} = {}) {
    const options = {aircraft: aircraftKey, 'xplane-version': xplaneVersion, port, 'discovery-port': discoveryPort ?? (await findFreeUdpPort()), name, fps};
    const [program, ...programArguments] = [
        ...namespaceCommand,
        'python3',
        HOST_SCRIPT,
        ...Object.entries(options).flatMap(([optionName, value]) => [`--${optionName}`, String(value)]),
        ...(isStepped ? ['--stepped'] : []),
        ...(redrawsEarly ? ['--redraw-early'] : []),
        ...(namespaceCommand.length > 0 ? ['--lan'] : []),
    ];
    const child = spawn(program, programArguments, {stdio: ['pipe', 'pipe', 'inherit']});
    const events = new EventEmitter();
    const exitPromise = once(child, 'exit');
    const commands = [];
    const datarefWrites = [];
    const logLines = [];

    readline.createInterface({input: child.stdout}).on('line', (line) => {
        const {event, ...fields} = JSON.parse(line);
        events.emit(event, fields);
    });
    events.on('command', (command) => commands.push(command));
    events.on('dataref', (write) => datarefWrites.push(write));
    events.on('log', ({text}) => logLines.push(text));
    child.on('exit', (code) => events.listenerCount('error') > 0 && events.emit('error', new Error(`${HOST_SCRIPT} exited with code ${code}`)));

    const sendAction = (action) => child.stdin.write(`${JSON.stringify(action)}\n`);
    const [ready] = await once(events, 'ready');

    return {
        port: ready.port,
        commands,
        datarefWrites,
        logLines,
        sendAction,
        async stepFrames(frameCount) {
            sendAction({action: 'step', frameCount});
            await once(events, 'stepped');
        },
        async close() {
            child.stdin.end();
            await exitPromise;
        },
    };
}
