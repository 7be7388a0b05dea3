import {useEffect, useState} from 'react';
import {catchError, defer, EMPTY, filter, switchMap} from 'rxjs';
import {useAppModel} from 'app/stores/hooks';

/** Returns the permission status of `port` and its setter. It is read again when the pilot returns from the system settings. */
export function usePermissionStatus(port) {
    const {isForeground$} = useAppModel().services;
    const [status, setStatus] = useState('undetermined');

    useEffect(() => {
        const status$ = defer(() => port.getPermissionStatus()).pipe(catchError(() => EMPTY));
        const subscription = isForeground$
            .pipe(
                filter(Boolean),
                switchMap(() => status$),
            )
            .subscribe(setStatus);
        return () => subscription.unsubscribe();
    }, [port, isForeground$]);

    return [status, setStatus];
}
