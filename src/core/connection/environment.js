import {catchError, combineLatest, defer, EMPTY, of, startWith, switchMap} from 'rxjs';

function getAccess(isNetworkAvailable, permission) {
    if (!isNetworkAvailable) {
        return 'noNetwork';
    }
    return permission === 'denied' ? 'permissionDenied' : 'available';
}

/**
 * Emits `{access, networkId, isForeground}`. The local network permission is checked on each return to the foreground
 * and on each network change. It counts as granted until the first answer, and when the check itself fails.
 */
export function observeEnvironment({network, isForeground$}) {
    const checkPermission$ = defer(() => network.requestLocalNetworkPermission()).pipe(catchError(() => of('granted')));
    const permission$ = combineLatest([network.status$, isForeground$]).pipe(
        switchMap(([{isAvailable}, isForeground]) => (isAvailable && isForeground ? checkPermission$ : EMPTY)),
        startWith('granted'),
    );
    return combineLatest([network.status$, isForeground$, permission$], ({isAvailable, networkId}, isForeground, permission) => ({
        access: getAccess(isAvailable, permission),
        networkId,
        isForeground,
    }));
}

/** Returns true if sockets may be open in `environment`. */
export function canUseSockets({access, isForeground}) {
    return access === 'available' && isForeground;
}
