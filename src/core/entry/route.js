import * as v from 'valibot';
import {createListSchema, createRecordSchema} from 'core/storage/storedDocument';
import {normalizeText} from './characterKeys';

export const MAX_ROUTE_LENGTH = 4000;

/** The pasted route, and the indexes of its items that have been typed. */
export const storedRouteSchema = createRecordSchema({
    text: v.fallback(v.pipe(v.string(), v.maxLength(MAX_ROUTE_LENGTH)), ''),
    typedIndexes: createListSchema(v.number()),
});

// ICAO flight plan item 15: a speed, then a level. A cruise climb has a second level or PLUS.
const SPEED_AND_LEVEL = '(?:[NK]\\d{4}|M\\d{3})(?:[FA]\\d{3}|[SM]\\d{4}|VFR){1,2}(?:PLUS)?';
const SPEED_AND_LEVEL_SUFFIX = new RegExp(`/(?:${SPEED_AND_LEVEL}|FL?\\d{3})$`);
const OMITTED_ITEM = new RegExp(`^(?:${SPEED_AND_LEVEL}|DCT|DIRECT|IFR|VFR|[-=>→]*)$`);
const CRUISE_CLIMB = new RegExp(`^C/(.+/${SPEED_AND_LEVEL})$`);
const AIRPORT_WITH_RUNWAY = /^([A-Z][A-Z0-9]{3})\/(?:RWY?)?(\d{1,2}[LCR]?)$/;
const DECIMAL_COORDINATES = /^[NS]?\d+\.\d+[NS]?\/?[EW]?\d+\.\d+[EW]?$/;

// US clearances join items with dots: KSFO.SSTIK5.SUSEY..EBAYE.
function splitAtDots(word) {
    return DECIMAL_COORDINATES.test(word.replace(SPEED_AND_LEVEL_SUFFIX, '')) ? [word] : word.split('.');
}

function createItem(word) {
    const airport = AIRPORT_WITH_RUNWAY.exec(word);
    if (airport) {
        return {identifier: airport[1], runway: airport[2]};
    }
    return {identifier: word.replace(CRUISE_CLIMB, '$1').replace(SPEED_AND_LEVEL_SUFFIX, ''), runway: null};
}

/**
 * Splits a route, as flight planners write it, into its waypoints, airways and procedures.
 * `identifier` is what goes into the scratchpad. An airport's `runway` is kept apart, since a CDU takes it in another field.
 */
export function parseRoute(text) {
    return normalizeText(text)
        .split(/[\s,;]+/)
        .flatMap(splitAtDots)
        .map(createItem)
        .filter((item) => !OMITTED_ITEM.test(item.identifier));
}
