import {ServiceError} from 'core/ports/services';

/** Resolves as `operation` does, and turns its failure into a `ServiceError`: `denied` for one of `deniedCodes`, otherwise `failed`. */
export async function callNative(operation, deniedCodes = []) {
    try {
        return await operation();
    } catch (error) {
        throw new ServiceError(deniedCodes.includes(error.code) ? 'denied' : 'failed', error.message);
    }
}
