import * as v from 'valibot';
import {LAYOUT_IDS} from 'core/layouts';
import {clamp} from 'core/layouts/rect';
import {DEFAULT_DISCOVERY_PORT, POSITIONS} from 'core/protocol/constants';
import {portSchema} from 'core/protocol/messages';
import {createRecordSchema} from './storedDocument';

export const CONTRAST_PRESETS = ['standard', 'highContrast', 'night'];
export const CDU_COUNTS = [1, 2, 3];
export const RECORDING_RESOLUTIONS = ['720p', '1080p'];
export const RECORDING_FRAME_RATES = [30, 60];

const BRIGHTNESS_STEP_COUNT = 10;

/** Stored preferences. The second argument of each `fallback` is the default. */
export const preferencesSchema = createRecordSchema({
    contrast: v.fallback(v.picklist(CONTRAST_PRESETS), 'standard'),
    brightness: v.fallback(v.pipe(v.number(), v.minValue(0), v.maxValue(1)), 1),
    haptics: v.fallback(v.boolean(), true),
    clickSound: v.fallback(v.boolean(), false),
    keepAwake: v.fallback(v.boolean(), true),
    layoutOverride: v.fallback(v.picklist(LAYOUT_IDS), null),
    cduCount: v.fallback(v.picklist(CDU_COUNTS), 1),
    lastPosition: v.fallback(v.picklist(POSITIONS), 'pilot'),
    engine: v.fallback(v.picklist(['modern', 'legacy']), 'modern'),
    listenPort: v.fallback(portSchema, DEFAULT_DISCOVERY_PORT),
    displayOnly: v.fallback(v.boolean(), false),
    displayOnlyLineSelect: v.fallback(v.boolean(), true),
    recording: createRecordSchema({
        camera: v.fallback(v.picklist(['screenOnly', 'frontCamera']), 'screenOnly'),
        res: v.fallback(v.picklist(RECORDING_RESOLUTIONS), '1080p'),
        fps: v.fallback(v.picklist(RECORDING_FRAME_RATES), 30),
        showTaps: v.fallback(v.boolean(), true),
    }),
});

/** Returns `brightness` moved by `stepCount` presses of the BRT rocker, within 0 to 1. */
export function stepBrightness(brightness, stepCount) {
    const stepIndex = Math.round(brightness * BRIGHTNESS_STEP_COUNT) + stepCount;
    return clamp(stepIndex, 0, BRIGHTNESS_STEP_COUNT) / BRIGHTNESS_STEP_COUNT;
}
