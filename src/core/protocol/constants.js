export const POSITIONS = ['pilot', 'copilot', 'engineer'];

export const DEFAULT_DISCOVERY_PORT = 49800;
export const DEFAULT_PLUGIN_PORT = 49801;

export const PROTOCOL_VERSION = 2;

/** The UDP payload of one unfragmented Ethernet frame: the size limit of a version 2 part and of any datagram to the plugin. */
export const MAX_PAYLOAD_BYTES = 1472;

export const MAX_ROW_COUNT = 16;
export const MAX_COLUMN_COUNT = 30;

/** The age at which the app discards unacknowledged input and the plugin refuses it. */
export const INPUT_TIMEOUT_MS = 2000;

/** The `knobPosition` values of the CIVA's data selector, clockwise. */
export const SELECTOR_POSITIONS = ['TK/GS', 'HDG/DA', 'XTK/TKE', 'POS', 'WPT', 'DIS/TIME', 'WIND', 'DSRTK/STS'];
