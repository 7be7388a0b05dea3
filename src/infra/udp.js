import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import dgram from 'react-native-udp';
import {Subject} from 'rxjs';
import {ServiceError} from 'core/ports/services';
import NativeLocalNetwork from '../specs/NativeLocalNetwork';
import {createSendQueue, SEND_TIMEOUT_MS} from './sendQueue';

// Android names the errno. iOS names only the failed call, and binding 0.0.0.0 has no other likely cause.
const PORT_IN_USE_PATTERN = /EADDRINUSE|Address already in use|Error in bind\(\)/;

function bindSocket(nativeSocket, port) {
    return new Promise((resolve, reject) => {
        // The error is an `Error` on iOS and `{key, message}` on Android.
        nativeSocket.bind(port, '0.0.0.0', (error) => {
            if (!error) {
                resolve();
                return;
            }
            nativeSocket.close();
            const code = PORT_IN_USE_PATTERN.test(error.message) ? 'portInUse' : 'failed';
            reject(new ServiceError(code, `Cannot bind UDP port ${port}: ${error.message}`));
        });
    });
}

function wrapSocket({nativeSocket, scheduler, onClosed}) {
    const datagrams$ = new Subject();
    const sendQueue = createSendQueue({
        scheduler,
        // A send that fails, such as one without a route, is an ordinary packet loss.
        sendDatagram({text, address, port}, onSent) {
            try {
                nativeSocket.send(text, undefined, undefined, port, address, onSent);
            } catch {
                onSent();
            }
        },
        // iOS closes a socket without any event, so a missing send callback is the only sign.
        onTimeout() {
            close();
            datagrams$.error(new ServiceError('failed', `A UDP send did not complete within ${SEND_TIMEOUT_MS} ms.`));
        },
    });

    // Queued datagrams still leave, since the last one may release a held key.
    function close() {
        sendQueue.close(() => {
            nativeSocket.close();
            onClosed();
        });
    }

    nativeSocket.on('message', (message, {address, port}) => datagrams$.next({text: utf8toStringLoose(message), address, port}));
    return {
        datagrams$: datagrams$.asObservable(),
        send: (text, {address, port}) => sendQueue.enqueue({text, address, port}),
        close() {
            datagrams$.complete();
            close();
        },
    };
}

/** The `Udp` port over react-native-udp. */
export function createUdp({scheduler}) {
    let broadcastSocketCount = 0;

    function changeBroadcastSocketCount(delta) {
        broadcastSocketCount += delta;
        NativeLocalNetwork.setMulticastLockHeld(broadcastSocketCount > 0);
    }

    async function openSocket({port, receivesBroadcast}) {
        // Companion apps share the discovery port. Android always allows that; iOS does for any defined `reusePort`, even false.
        const nativeSocket = dgram.createSocket({type: 'udp4', reusePort: receivesBroadcast || undefined});
        // The library throws an `error` event that has no listener. The event only repeats a bind error or reports a failed close.
        nativeSocket.on('error', () => {});
        await bindSocket(nativeSocket, port);

        if (receivesBroadcast) {
            changeBroadcastSocketCount(1);
        }
        return wrapSocket({nativeSocket, scheduler, onClosed: () => receivesBroadcast && changeBroadcastSocketCount(-1)});
    }

    return {openSocket};
}
