import {Subject} from 'rxjs';
import {ServiceError} from 'core/ports/services';

const APP_ADDRESS = '192.168.1.50';
const FIRST_EPHEMERAL_PORT = 1024;
const EPHEMERAL_PORT_COUNT = 40000;

/**
 * An in-memory network between one app, which uses `udp`, and any number of hosts.
 * Assign `getDelaysMs({text, direction: 'toHost' | 'toApp'})` to lose (`[]`), delay or duplicate datagrams.
 */
export function createVirtualNetwork(scheduler) {
    const socketByPort = new Map();
    const handlerByEndpoint = new Map();
    const busyPorts = new Set();
    let openedCount = 0;

    function transmitDatagram(text, direction, deliver) {
        network.getDelaysMs({text, direction}).forEach((delayMs) => scheduler.schedule(deliver, delayMs));
    }

    async function openSocket({port: requestedPort, receivesBroadcast}) {
        if (busyPorts.has(requestedPort) || socketByPort.has(requestedPort)) {
            throw new ServiceError('portInUse', `Port ${requestedPort} is in use`);
        }
        const port = requestedPort || FIRST_EPHEMERAL_PORT + (openedCount++ % EPHEMERAL_PORT_COUNT);
        const socket = {
            port,
            receivesBroadcast,
            /** A dead socket neither sends nor receives, and reports no error. */
            isDead: false,
            datagrams$: new Subject(),
            send(text, destination) {
                if (!socket.isDead && socketByPort.get(port) === socket) {
                    network.onSend(text, destination);
                    transmitDatagram(text, 'toHost', () =>
                        handlerByEndpoint.get(`${destination.address}:${destination.port}`)?.({text, address: APP_ADDRESS, port}),
                    );
                }
            },
            close: () => socketByPort.get(port) === socket && socketByPort.delete(port),
        };
        socketByPort.set(port, socket);
        return socket;
    }

    const network = {
        udp: {openSocket},
        /** Ports that another program holds. */
        busyPorts,
        getDelaysMs: () => [1],
        onSend: () => {},
        getOpenSockets: () => [...socketByPort.values()],
        getConnectionSocket: () => network.getOpenSockets().find((socket) => !socket.receivesBroadcast),
        getDiscoverySocket: () => network.getOpenSockets().find((socket) => socket.receivesBroadcast),
        /** Returns a function that detaches the host. */
        attachHost({address, port}, handleDatagram) {
            handlerByEndpoint.set(`${address}:${port}`, handleDatagram);
            return () => handlerByEndpoint.delete(`${address}:${port}`);
        },
        sendToApp(text, source, appPort) {
            transmitDatagram(text, 'toApp', () => {
                const socket = socketByPort.get(appPort);
                if (socket && !socket.isDead) {
                    socket.datagrams$.next({text, address: source.address, port: source.port});
                }
            });
        },
    };
    return network;
}
