import {defer, firstValueFrom, throwError, timeout} from 'rxjs';
import {ServiceError} from 'core/ports/services';

const TIMEOUT_MS = 10000;
// The server publishes at most this many bytes, and text has no more UTF-16 code units than UTF-8 bytes.
const MAX_BODY_LENGTH = 1000000;

function rejectAsUnreachable(error) {
    throw new ServiceError('unreachable', `The catalog request failed: ${error.message}`);
}

function checkBodyLength(length) {
    if (length > MAX_BODY_LENGTH) {
        throw new ServiceError('failed', `The catalog response has length ${length}, above the limit of ${MAX_BODY_LENGTH}`);
    }
}

async function requestJson(url, signal) {
    const response = await fetch(url, {credentials: 'omit', headers: {Accept: 'application/json'}, signal}).catch(rejectAsUnreachable);
    if (!response.ok) {
        throw new ServiceError('failed', `The catalog server responded with status ${response.status}`);
    }
    // React Native's fetch has no body stream, so a body without Content-Length can be measured only after it has arrived.
    checkBodyLength(Number(response.headers.get('Content-Length')));
    const text = await response.text().catch(rejectAsUnreachable);
    checkBodyLength(text.length);
    try {
        return JSON.parse(text);
    } catch (error) {
        throw new ServiceError('failed', `The catalog response is not JSON: ${error.message}`);
    }
}

/**
 * The CatalogApi port. A network failure or a response that takes over 10 s is `unreachable`; any other bad response is `failed`.
 *
 * @param {{baseUrl: string, scheduler: import('rxjs').SchedulerLike}} options
 * @returns {import('core/ports/services').CatalogApi}
 */
export function createCatalogApi({baseUrl, scheduler}) {
    const url = `${baseUrl.replace(/\/+$/, '')}/api/v1/catalog`;
    const timeoutError$ = throwError(() => new ServiceError('unreachable', `The catalog response took longer than ${TIMEOUT_MS} ms`));

    return {
        fetchCatalog() {
            const controller = new AbortController();
            const body$ = defer(() => requestJson(url, controller.signal)).pipe(timeout({first: TIMEOUT_MS, scheduler, with: () => timeoutError$}));
            return firstValueFrom(body$).finally(() => controller.abort());
        },
    };
}
