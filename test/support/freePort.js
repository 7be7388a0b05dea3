import {createNodeUdp} from '../../dev/nodeUdp';

/** Returns a loopback UDP port that is free at the time of the call. */
export async function findFreeUdpPort() {
    const socket = await createNodeUdp().openSocket({port: 0});
    socket.close();
    await new Promise(setImmediate);
    return socket.port;
}
