import {distinctUntilChanged} from 'rxjs';

/** Compares JSON-compatible values whose keys are in the same order. */
export function isJsonEqual(first, second) {
    return JSON.stringify(first) === JSON.stringify(second);
}

/** `distinctUntilChanged` by value. */
export function distinctUntilJsonChanged() {
    return distinctUntilChanged(isJsonEqual);
}

export function isSameEndpoint(first, second) {
    return first.address === second.address && first.port === second.port;
}
