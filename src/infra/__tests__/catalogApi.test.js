import {once} from 'node:events';
import {createServer} from 'node:http';
import {VirtualTimeScheduler} from 'rxjs';
import {createCatalogApi} from '../catalogApi';

const CATALOG = {revision: 2, profiles: []};

let server;
let scheduler;
let catalogApi;

beforeEach(async () => {
    server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    scheduler = new VirtualTimeScheduler();
    catalogApi = createCatalogApi({baseUrl: `http://127.0.0.1:${server.address().port}/prefix/`, scheduler});
});

afterEach(() => {
    server.close();
    server.closeAllConnections();
    jest.restoreAllMocks();
});

async function startRequest() {
    const result = catalogApi.fetchCatalog();
    const [request, response] = await once(server, 'request');
    return {result, request, response};
}

function advanceClockTo(timeMs) {
    scheduler.maxFrames = timeMs;
    scheduler.flush();
}

test('resolves with the parsed body of the catalog path', async () => {
    const {result, request, response} = await startRequest();
    response.end(JSON.stringify(CATALOG));

    await expect(result).resolves.toEqual(CATALOG);
    expect(request.url).toBe('/prefix/api/v1/catalog');
});

test('sends no cookies', async () => {
    const fetchSpy = jest.spyOn(global, 'fetch');
    const {result, response} = await startRequest();
    response.end('{}');
    await result;

    expect(fetchSpy.mock.calls[0][1].credentials).toBe('omit');
});

test.each([
    ['an error status', 'status 503', (response) => response.writeHead(503).end('{}')],
    ['a body that is not JSON', 'not JSON', (response) => response.end('<html>Sign in to the hotel Wi-Fi</html>')],
    ['an oversized Content-Length', 'above the limit', (response) => response.writeHead(200, {'Content-Length': 1000001}).write('{')],
    ['an oversized chunked body', 'above the limit', (response) => response.writeHead(200).end(JSON.stringify('x'.repeat(1000000)))],
])('rejects %s as failed', async (_, expectedMessage, sendResponse) => {
    const {result, response} = await startRequest();
    sendResponse(response);

    await expect(result).rejects.toMatchObject({code: 'failed', message: expect.stringContaining(expectedMessage)});
});

test.each([
    ['before the headers', (response) => response.destroy()],
    ['within the body', (response) => response.write('{', () => response.destroy())],
])('rejects a connection that closes %s as unreachable', async (_, closeConnection) => {
    const {result, response} = await startRequest();
    closeConnection(response);

    await expect(result).rejects.toMatchObject({code: 'unreachable'});
});

test('accepts a response just before the timeout', async () => {
    const {result, response} = await startRequest();
    advanceClockTo(9999);
    response.end(JSON.stringify(CATALOG));

    await expect(result).resolves.toEqual(CATALOG);
});

test('aborts a response that is incomplete after 10 s', async () => {
    const {result, response} = await startRequest();
    const connectionClosed = once(response, 'close');
    await new Promise((resolve) => response.write('{', resolve));
    advanceClockTo(10000);

    await expect(result).rejects.toMatchObject({code: 'unreachable', message: expect.stringContaining('10000 ms')});
    await connectionClosed;
});
