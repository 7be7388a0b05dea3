import {BehaviorSubject} from 'rxjs';
import {isJsonEqual} from 'core/equality';
import {hasSameContent} from 'core/protocol/frames';

const UNKNOWN_AIRCRAFT = {aircraftKey: null, usesDefaultFms: true, positions: null, unavailableKeyIds: []};
const UNKNOWN_SIMULATOR = {name: null, simVersion: null, installationId: null, pluginVersion: null, protocolVersion: 1, ...UNKNOWN_AIRCRAFT};

export const NO_FRAMES = {};

/** What the app knows about one host. It outlives the host's sockets. */
export function createSimulatorState() {
    const description$ = new BehaviorSubject(null);
    const frames$ = new BehaviorSubject(NO_FRAMES);

    function setDescription(description) {
        if (!isJsonEqual(description, description$.value)) {
            description$.next(description);
        }
    }

    return {
        description$,
        frames$,
        /** The `generation` that the frames belong to, or null. */
        generation: null,
        setDescription,
        /** The other aircraft fields return to their defaults until the next `hello`. */
        setAircraftKey(aircraftKey) {
            if (aircraftKey !== description$.value?.aircraftKey) {
                setDescription({...(description$.value ?? UNKNOWN_SIMULATOR), ...UNKNOWN_AIRCRAFT, aircraftKey});
            }
        },
        /** Keeps the identity of `lamps` while they are unchanged, so that memoized components skip them. */
        setFrame(frame) {
            const shownFrame = frames$.value[frame.position];
            if (!shownFrame || !hasSameContent(frame, shownFrame)) {
                const lamps = isJsonEqual(frame.lamps, shownFrame?.lamps) ? shownFrame.lamps : frame.lamps;
                frames$.next({...frames$.value, [frame.position]: {...frame, lamps}});
            }
        },
        dropFrames(positions) {
            const keptEntries = Object.entries(frames$.value).filter(([position]) => !positions.includes(position));
            if (keptEntries.length < Object.keys(frames$.value).length) {
                frames$.next(Object.fromEntries(keptEntries));
            }
        },
        clearFrames: () => frames$.next(NO_FRAMES),
    };
}
