import {createNodeUdp, LOOPBACK_ADDRESS} from '../../dev/nodeUdp';
import {BAD_WIFI, createLossModel} from './lossModel';

/**
 * Starts a loopback UDP proxy that loses, duplicates and delays datagrams in both directions between its clients and
 * the plugin on `targetPort`. Each client gets its own upstream socket, so the plugin tells them apart.
 *
 * @returns {Promise<{port: number, close: () => Promise<void>}>}
 */
export async function startLossyProxy({targetPort, seed = 1, ...impairments}) {
    const udp = createNodeUdp();
    const getDelaysMs = createLossModel({...BAD_WIFI, ...impairments, seed});
    const clientSocket = await udp.openSocket({port: 0});
    const upstreamByClientPort = new Map();

    function forwardText(socket, text, port) {
        getDelaysMs().forEach((delayMs) => setTimeout(() => socket.send(text, {address: LOOPBACK_ADDRESS, port}), delayMs));
    }

    async function openUpstream(clientPort) {
        const socket = await udp.openSocket({port: 0});
        socket.datagrams$.subscribe(({text}) => forwardText(clientSocket, text, clientPort));
        return socket;
    }

    clientSocket.datagrams$.subscribe(async ({text, port}) => {
        if (!upstreamByClientPort.has(port)) {
            upstreamByClientPort.set(port, openUpstream(port));
        }
        forwardText(await upstreamByClientPort.get(port), text, targetPort);
    });

    return {
        port: clientSocket.port,
        async close() {
            clientSocket.close();
            (await Promise.all(upstreamByClientPort.values())).forEach((socket) => socket.close());
        },
    };
}
