import {Subject} from 'rxjs';
import {ServiceError} from 'core/ports/services';

function openSocket({port}) {
    const webSocket = new WebSocket(`ws://${location.host}/udp?port=${port}`);
    const datagrams$ = new Subject();
    const socket = {
        datagrams$,
        send: (text, destination) => webSocket.readyState === WebSocket.OPEN && webSocket.send(JSON.stringify({text, destination})),
        close() {
            datagrams$.complete();
            webSocket.close();
        },
    };

    return new Promise((resolve, reject) => {
        webSocket.onmessage = ({data}) => {
            const {datagram, errorCode} = JSON.parse(data);
            if (datagram) {
                datagrams$.next(datagram);
            } else if (errorCode) {
                reject(new ServiceError(errorCode, `The relay could not bind UDP port ${port}.`));
            } else {
                resolve(socket);
            }
        };
        webSocket.onclose = () => {
            const error = new ServiceError('failed', 'The relay closed the connection.');
            reject(error);
            datagrams$.error(error);
        };
    });
}

/** The Udp port for the browser: each socket is a WebSocket to `dev/udpRelay.js`. */
export const relayUdp = {openSocket};
