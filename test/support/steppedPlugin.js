import dgram from 'node:dgram';
import {once} from 'node:events';
import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import {LOOPBACK_ADDRESS} from '../../dev/nodeUdp';
import {startRealPlugin} from './realPlugin';
import {HOST_ENDPOINT} from './virtualCockpit';

/**
 * Attaches the real plugin to a virtual cockpit's network at `HOST_ENDPOINT`, with both on one virtual clock.
 * The plugin sees the app as one loopback socket, and its replies go to the app's most recent socket.
 */
export async function attachSteppedPlugin({scheduler, network}, {aircraftKey, fps = 60} = {}) {
    const plugin = await startRealPlugin({aircraftKey, fps, isStepped: true});
    const socket = dgram.createSocket('udp4').bind(0, LOOPBACK_ADDRESS);
    await once(socket, 'listening');
    const outgoingTexts = [];
    let appPort = null;
    let receivedCount = 0;

    network.attachHost(HOST_ENDPOINT, ({text, port}) => {
        appPort = port;
        outgoingTexts.push(text);
    });
    socket.on('message', (data) => {
        receivedCount += 1;
        network.sendToApp(data.toString(), HOST_ENDPOINT, appPort);
    });

    // Loopback delivery is synchronous, so every reply of a frame is in the socket's buffer when the frame has ended.
    async function drainSocket() {
        let previousCount;
        do {
            previousCount = receivedCount;
            await yieldToEventLoop();
            await yieldToEventLoop();
        } while (receivedCount !== previousCount);
    }

    return {
        commands: plugin.commands,
        datarefWrites: plugin.datarefWrites,
        /** Advances the clock until the next simulator frame, and runs that frame. */
        async runFrame() {
            await scheduler.advanceTime(1000 / fps);
            await Promise.all(outgoingTexts.splice(0).map((text) => new Promise((resolve) => socket.send(text, plugin.port, LOOPBACK_ADDRESS, resolve))));
            await plugin.stepFrames(1);
            await drainSocket();
        },
        async close() {
            socket.close();
            await plugin.close();
        },
    };
}
