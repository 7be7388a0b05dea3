import {Observable} from 'rxjs';

/** Opens a socket on subscription and emits it once. Unsubscribing closes it, also when it is still being opened. */
export function observeSocket(udp, options) {
    return new Observable((subscriber) => {
        udp.openSocket(options).then(
            (socket) => {
                subscriber.add(() => socket.close());
                subscriber.next(socket);
            },
            (error) => subscriber.error(error),
        );
    });
}
