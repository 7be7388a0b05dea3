/**
 * The ports between the app and the device. An entry point builds one `Services` object and passes it to `App`.
 * A port that fails rejects with a `ServiceError`.
 *
 * @typedef {object} Services
 * @property {import('rxjs').SchedulerLike} scheduler Every timer and clock reading goes through it.
 * @property {Udp} udp
 * @property {Network} network
 * @property {import('rxjs').Observable<boolean>} isForeground$ Emits the current value on subscription, then each change.
 * @property {KeyValueStorage} storage
 * @property {Haptics} haptics
 * @property {KeyClick} keyClick
 * @property {Device} device
 * @property {Billing} billing
 * @property {Screenshots} screenshots
 * @property {ScreenRecorder} screenRecorder
 * @property {PhotoLibrary} photoLibrary
 * @property {Sharing} sharing
 * @property {Camera} camera
 * @property {CatalogApi | null} catalogApi Null in a build without a catalog server address.
 */

/**
 * @typedef {object} Udp
 * @property {(options: {port: number, receivesBroadcast: boolean}) => Promise<UdpSocket>} openSocket
 *     Port 0 selects any free port. Rejects with the code `portInUse` or `failed`.
 *
 * @typedef {object} UdpSocket
 * @property {import('rxjs').Observable<{text: string, address: string, port: number}>} datagrams$ Errors when the socket is known to be dead.
 * @property {(text: string, destination: {address: string, port: number}) => void} send Never throws. Datagrams leave in call order.
 * @property {() => void} close Idempotent.
 */

/**
 * @typedef {object} Network
 * @property {import('rxjs').Observable<{isAvailable: boolean, networkId: string | null}>} status$
 *     Emits the current value on subscription, then each change. `networkId` changes with the interface or the device's address.
 * @property {() => Promise<'granted' | 'denied'>} requestLocalNetworkPermission Prompts on the first call only.
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 */

/**
 * @typedef {object} Haptics
 * @property {(feedbackType: 'key' | 'detent' | 'error') => void} trigger Returns at once and never throws.
 *
 * @typedef {object} KeyClick
 * @property {() => void} preload
 * @property {() => void} play Returns at once and never throws. Overlapping calls each sound.
 */

/**
 * @typedef {object} Device
 * @property {boolean} isTablet
 * @property {string} appVersion
 * @property {() => Promise<number>} getFreeStorageBytes
 * @property {(isEnabled: boolean) => void} setKeepAwake
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 */

/**
 * @typedef {'free' | 'plus' | 'pro'} Tier
 *
 * @typedef {object} Billing
 *     Rejects with the code `unreachable`, or `failed` with the store's own text as the message.
 * @property {() => Promise<Array<{tier: Tier, price: string}>>} getProducts `price` is localized by the store.
 * @property {(tier: Tier) => Promise<'purchased' | 'pending' | 'cancelled'>} buy
 * @property {() => Promise<Tier | 'cancelled'>} restore
 * @property {() => Promise<void>} redeem Opens the store's redemption flow. The result arrives through `purchaseUpdates$` or `currentTier`.
 * @property {() => Promise<Tier>} currentTier The highest verified tier that has not been refunded.
 * @property {import('rxjs').Observable<void>} purchaseUpdates$ Emits after a purchase, approval or refund made outside `buy`.
 */

/**
 * @typedef {'undetermined' | 'granted' | 'denied'} PermissionStatus
 * @typedef {{uri: string, kind: 'image' | 'video'}} MediaFile
 *
 * @typedef {object} Screenshots
 * @property {(viewRef: {current: object}) => Promise<string>} captureView Resolves with the URI of a temporary PNG file.
 * @property {(uri: string) => void} deleteScreenshot
 *
 * @typedef {{uri: string, posterUri: string | null, durationS: number}} Recording
 *
 * @typedef {object} ScreenRecorder
 * @property {(options: {resolution: '720p' | '1080p', fps: 30 | 60}) => Promise<void>} startRecording Rejects with the code `denied` or `failed`.
 * @property {() => Promise<Recording>} stopRecording Also returns what was recorded before an interruption.
 * @property {import('rxjs').Observable<void>} interruptions$ Emits when the system ends the recording.
 * @property {(recording: Recording) => Promise<void>} deleteRecording
 *
 * @typedef {object} PhotoLibrary
 * @property {() => Promise<PermissionStatus>} getPermissionStatus Never prompts.
 * @property {(file: MediaFile) => Promise<void>} saveFile Requests add-only access when needed. Rejects with the code `denied` or `failed`.
 *
 * @typedef {object} Sharing
 * @property {(file: MediaFile) => Promise<'shared' | 'cancelled'>} shareFile
 *
 * @typedef {object} Camera
 * @property {() => Promise<PermissionStatus | 'unavailable'>} getPermissionStatus Never prompts. `unavailable` means no front camera.
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {import('react').ComponentType<{style: object}>} FrontCameraView
 */

/**
 * @typedef {object} CatalogApi
 * @property {() => Promise<unknown>} fetchCatalog Resolves with the parsed, unvalidated body. Rejects with the code `unreachable` or `failed`.
 */

/** A failure of a port. Callers branch on `code`. */
export class ServiceError extends Error {
    /**
     * @param {'portInUse' | 'denied' | 'unreachable' | 'failed'} code
     * @param {string} message
     */
    constructor(code, message) {
        super(message);
        this.name = 'ServiceError';
        this.code = code;
    }
}
