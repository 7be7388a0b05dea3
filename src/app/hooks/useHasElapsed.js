import {useEffect, useState} from 'react';
import {timer} from 'rxjs';
import {useAppModel} from 'app/stores/hooks';

/** Returns true once `isRunning` has been true for `durationMs` without a break. */
export function useHasElapsed(durationMs, isRunning = true) {
    const {scheduler} = useAppModel().services;
    const [hasElapsed, setHasElapsed] = useState(false);

    useEffect(() => {
        setHasElapsed(false);
        const subscription = isRunning ? timer(durationMs, scheduler).subscribe(() => setHasElapsed(true)) : null;
        return () => subscription?.unsubscribe();
    }, [durationMs, isRunning, scheduler]);

    return isRunning && hasElapsed;
}
