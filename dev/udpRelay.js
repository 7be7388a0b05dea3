import {shareReplay, switchMap} from 'rxjs';
import {WebSocketServer} from 'ws';
import {observeSocket} from 'core/connection/observeSocket';
import {createNodeUdp} from './nodeUdp';

const udp = createNodeUdp();

/** Gives the preview's pages loopback UDP sockets, one for each WebSocket at `/udp?port=N`. Pages share a fixed port. */
export function attachUdpRelay(httpServer) {
    const webSocketServer = new WebSocketServer({noServer: true});
    const sharedSocketByPort = new Map();

    function getSocket$(port) {
        if (port === 0 || !sharedSocketByPort.has(port)) {
            sharedSocketByPort.set(port, observeSocket(udp, {port}).pipe(shareReplay({bufferSize: 1, refCount: true})));
        }
        return sharedSocketByPort.get(port);
    }

    function relaySocket(webSocket, port) {
        const sendToPage = (message) => webSocket.send(JSON.stringify(message));
        const datagrams$ = getSocket$(port).pipe(
            switchMap((socket) => {
                webSocket.on('message', (data) => {
                    const {text, destination} = JSON.parse(data);
                    socket.send(text, destination);
                });
                sendToPage({isBound: true});
                return socket.datagrams$;
            }),
        );
        const subscription = datagrams$.subscribe({
            next: (datagram) => sendToPage({datagram}),
            error(error) {
                sendToPage({errorCode: error.code});
                webSocket.close();
            },
        });
        webSocket.on('close', () => subscription.unsubscribe());
    }

    httpServer.on('upgrade', (request, connection, head) => {
        const url = new URL(request.url, 'http://127.0.0.1');
        if (url.pathname !== '/udp') {
            return;
        }
        // Any website can open a WebSocket to loopback, so only the preview's own pages are served.
        const ownOrigins = ['127.0.0.1', 'localhost'].map((host) => `http://${host}:${httpServer.address().port}`);
        if (ownOrigins.includes(request.headers.origin)) {
            webSocketServer.handleUpgrade(request, connection, head, (webSocket) => relaySocket(webSocket, Number(url.searchParams.get('port'))));
        } else {
            connection.destroy();
        }
    });
}
