import {exhaustMap, Subject, timer} from 'rxjs';
import {createStore} from 'zustand';
import {recordScreen} from 'core/media/recording';

// On Android the share call returns before the receiving app has read the file.
const SHARED_FILE_LIFETIME_MS = 10 * 60 * 1000;

/**
 * Takes screenshots and recordings. Each result waits in `pendingItems`, oldest first, until `takePendingItem` hands
 * it to a preview, which ends with `deleteItem`.
 */
export function createMediaStore({services, preferencesStore, toastStore}, lifetime) {
    const {screenshots, screenRecorder, camera, scheduler} = services;
    const {showToast} = toastStore.getState();
    const startRequests$ = new Subject();
    const stopRequests$ = new Subject();
    const unitRefs = new Map();

    function addItem(fields) {
        const item = {createdAt: new Date(scheduler.now()).toISOString(), durationS: null, ...fields};
        store.setState(({pendingItems}) => ({pendingItems: [...pendingItems, item]}));
    }

    function deleteFile(item) {
        if (item.kind === 'image') {
            screenshots.deleteScreenshot(item.uri);
        } else {
            // A file that cannot be deleted now is removed at the next launch.
            screenRecorder.deleteRecording(item).catch(() => {});
        }
    }

    const store = createStore((set, get) => ({
        recordingStatus: 'idle',
        recordingStartedAtMs: null,
        isCameraShown: false,
        cameraPlacement: {x: 1, y: 0.85},
        pendingItems: [],

        /** Returns the ref that the unit at `position` attaches to, and that `takeScreenshot` captures. */
        getUnitRef(position) {
            if (!unitRefs.has(position)) {
                unitRefs.set(position, {current: null});
            }
            return unitRefs.get(position);
        },

        async takeScreenshot(position) {
            try {
                addItem({kind: 'image', uri: await screenshots.captureView(unitRefs.get(position))});
            } catch {
                showToast('media.failures.screenshot');
            }
        },

        async startRecording() {
            const {camera: cameraMode, res, fps} = preferencesStore.getState().recording;
            const isCameraShown = cameraMode === 'frontCamera' && (await camera.requestPermission().catch(() => 'denied')) === 'granted';
            if (cameraMode === 'frontCamera' && !isCameraShown) {
                showToast('media.failures.camera');
            }
            set({isCameraShown});
            startRequests$.next({resolution: res, fps});
        },

        stopRecording: () => stopRequests$.next(),

        takePendingItem() {
            const [item, ...pendingItems] = get().pendingItems;
            set({pendingItems});
            return item;
        },

        deleteItem(item, {wasShareOpened}) {
            if (wasShareOpened) {
                lifetime.add(timer(SHARED_FILE_LIFETIME_MS, scheduler).subscribe(() => deleteFile(item)));
            } else {
                deleteFile(item);
            }
        },
    }));

    function handleRecordingEvent({status, startedAtMs, stopReason, recording, failure}) {
        if (status === 'finished' || status === 'failed') {
            store.setState({recordingStatus: 'idle', recordingStartedAtMs: null, isCameraShown: false});
        } else {
            store.setState({recordingStatus: status, ...(status === 'recording' && {recordingStartedAtMs: startedAtMs})});
        }
        if (status === 'finished') {
            addItem({kind: 'video', ...recording});
        }
        if (status === 'finished' && stopReason !== 'requested') {
            showToast(`media.stopReasons.${stopReason}`);
        }
        if (status === 'failed') {
            showToast(`media.failures.${failure}`);
        }
    }

    lifetime.add(startRequests$.pipe(exhaustMap((options) => recordScreen(services, options, stopRequests$))).subscribe(handleRecordingEvent));
    return store;
}
