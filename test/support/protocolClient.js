import {createFrameAssembler} from 'core/protocol/frameAssembler';
import {parseDatagram} from 'core/protocol/messages';
import {createNodeUdp, LOOPBACK_ADDRESS} from '../../dev/nodeUdp';
import {waitUntil} from './waitUntil';

/**
 * A bare loopback socket that talks to the plugin on `pluginPort` with none of the app's retries.
 * `messages` is a live array of everything received, each with its `byteCount`, `sourcePort` and the parser's `outcome`.
 */
export async function openProtocolClient(pluginPort) {
    const socket = await createNodeUdp().openSocket({port: 0});
    const assembler = createFrameAssembler({onOversizedFrame: () => {}});
    const messages = [];
    const frames = {};

    socket.datagrams$.subscribe(({text, port}) => {
        const {outcome, type, message} = parseDatagram(text);
        messages.push({...JSON.parse(text), text, byteCount: Buffer.byteLength(text), sourcePort: port, outcome});
        const frame = type === 'cdu' || type === 'ins' ? assembler.addMessage(type, message, performance.now()) : null;
        if (frame) {
            frames[frame.position] = frame;
        }
    });

    const sendMessage = (message) =>
        socket.send(typeof message === 'string' ? message : JSON.stringify(message), {address: LOOPBACK_ADDRESS, port: pluginPort});
    const waitForMessage = (type, isMatch = () => true) => waitUntil(() => messages.findLast((message) => message.t === type && isMatch(message)));

    return {
        port: socket.port,
        messages,
        /** The last complete frame of each position. */
        frames,
        sendMessage,
        waitForMessage,
        /** Subscribes once, and resolves with the `hello` reply when the frame has arrived too. */
        async subscribe({pos = 'pilot', unit = 'fmc', ...fields} = {protocolVersion: 2}) {
            sendMessage({t: 'sub', pos, unit, ...fields});
            await waitUntil(() => frames[pos]);
            return waitForMessage('hello');
        },
        close: socket.close,
    };
}
