import dgram from 'node:dgram';
import {Subject} from 'rxjs';
import {ServiceError} from 'core/ports/services';

export const LOOPBACK_ADDRESS = '127.0.0.1';

// A version 1 frame is 14 datagrams, and a busy event loop must not lose a burst of them.
const RECEIVE_BUFFER_BYTES = 1024 * 1024;

/**
 * The `Udp` port on `node:dgram`. It binds to loopback and discards datagrams for any other destination.
 * `lan` lifts both limits. Its sockets also expose their bound `port`.
 */
export function createNodeUdp({lan = false} = {}) {
    function adaptSocket(socket) {
        const datagrams$ = new Subject();
        let isClosed = false;
        socket.setBroadcast(lan);
        socket.on('message', (data, {address, port}) => datagrams$.next({text: data.toString(), address, port}));
        socket.on('error', (error) => datagrams$.error(error));
        return {
            port: socket.address().port,
            datagrams$: datagrams$.asObservable(),
            send(text, {address, port}) {
                if (!isClosed && (lan || address.startsWith('127.'))) {
                    // With a callback, a failed send is a lost datagram instead of an `error` event.
                    socket.send(text, port, address, () => {});
                }
            },
            close() {
                if (!isClosed) {
                    isClosed = true;
                    // `send` resolves the address on the next tick, and closing before that would cancel it.
                    process.nextTick(() => socket.close());
                }
            },
        };
    }

    function openSocket({port}) {
        return new Promise((resolve, reject) => {
            const socket = dgram.createSocket({type: 'udp4', recvBufferSize: RECEIVE_BUFFER_BYTES});
            function handleBindError(error) {
                socket.close();
                reject(new ServiceError(error.code === 'EADDRINUSE' ? 'portInUse' : 'failed', `Cannot bind UDP port ${port}: ${error.message}`));
            }
            socket.once('error', handleBindError);
            socket.bind(port, lan ? '0.0.0.0' : LOOPBACK_ADDRESS, () => {
                socket.off('error', handleBindError);
                resolve(adaptSocket(socket));
            });
        });
    }

    return {openSocket};
}
