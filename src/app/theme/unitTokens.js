import {applyOpacity, mixWithBlack} from './color';
import {fonts} from './tokens';

const PANELS = {
    boeing737: ['#5A646E', '#414951'],
    boeing777: ['#63554A', '#463B32'],
    boeing757: ['#5C5245', '#3F382F'],
    md11: ['#566469', '#3D484C'],
    airbus: ['#50667F', '#36475A'],
    businessJet: ['#363A3F', '#232629'],
    generic: ['#484F57', '#30353B'],
    ins: ['#3D4246', '#26292C'],
};

function darkenPanels(blackFraction) {
    return Object.fromEntries(Object.entries(PANELS).map(([palette, colors]) => [palette, colors.map((color) => mixWithBlack(color, blackFraction))]));
}

/** The bevel, outline and drop shadow of a keycap at rest. */
function createKeycapShadow(outlineColor, highlightOpacity) {
    const highlight = applyOpacity('#FFFFFF', highlightOpacity);
    return `inset 0 1px 0 ${highlight}, inset 0 -2px 0 #00000073, 0 0 0 1px ${outlineColor}, 0 2px 2px 1px #0000006B`;
}

/** A pair of colours is a gradient from top to bottom. */
const standard = {
    displayBackground: '#05080A',
    displayColors: {white: '#F2F5F7', green: '#3DF06E', cyan: '#3FD8FF', magenta: '#FF6BF0', amber: '#FFA826', red: '#FF5A52', yellow: '#FFEE4D'},
    displayFont: fonts.display,
    displayGlowOpacity: 0.44,
    displayReflection: 'linear-gradient(160deg, #FFFFFF0B 0%, #FFFFFF00 42%)',
    legacyDisplayBackground: '#030B06',
    segment: '#FFB347',
    segmentBackground: '#0F0A05',
    glassShadow: '0 0 0 2px #00000059, 0 2px 0 1px #FFFFFF24',

    panels: PANELS,
    panelShadow: 'inset 0 1px 0 #FFFFFF3D, inset 0 -1px 0 #00000066',
    recess: '#00000045',
    recessEdge: '#FFFFFF12',
    screw: '#FFFFFF1A',
    groove: '#00000099',
    dimmer: '#000000',

    legend: '#F6F1E4',
    shiftLegend: '#8FDDF7',
    legendGlowOpacity: 0.33,
    keycap: ['#272B30', '#15181B'],
    functionKeycap: ['#2B3036', '#191C20'],
    pressedKeycap: ['#0C0E10', '#171A1D'],
    litKeycap: ['#4A3618', '#281C0C'],
    keycapShadow: createKeycapShadow('#07080A', 0.2),
    execLight: '#A5F7B8',
    insLight: '#FFDFA8',

    lampBackground: '#0B0D0F',
    lampLegend: '#78828D',
    lampShadow: '0 1px 0 #FFFFFF1F',
    knob: ['#454C54', '#1B1E22'],
};

/** Look of the unit, by contrast preset. */
export const unitTokens = {
    standard,
    highContrast: {
        ...standard,
        displayBackground: '#000000',
        displayColors: {white: '#FFFFFF', green: '#5CFF85', cyan: '#70E8FF', magenta: '#FF9CF7', amber: '#FFC252', red: '#FF8A82', yellow: '#FFFF66'},
        displayFont: fonts.displayBold,
        displayGlowOpacity: 0,
        displayReflection: null,
        legacyDisplayBackground: '#000000',
        segment: '#FFC252',
        segmentBackground: '#000000',
        glassShadow: '0 0 0 1px #77828E',
        panels: darkenPanels(0.7),
        legend: '#FFFFFF',
        shiftLegend: '#70E8FF',
        legendGlowOpacity: 0,
        keycap: ['#0A0B0C', '#000000'],
        functionKeycap: ['#0A0B0C', '#000000'],
        keycapShadow: '0 0 0 1px #AEB7C0',
        lampBackground: '#000000',
        lampLegend: '#8E98A3',
        lampShadow: '0 0 0 1px #3A424C',
    },
    night: {
        ...standard,
        displayBackground: '#020303',
        displayColors: {white: '#B8B2A6', green: '#35AD58', cyan: '#3A9FB8', magenta: '#BF5FB5', amber: '#C4831F', red: '#D4524A', yellow: '#B8AA3D'},
        displayGlowOpacity: 0,
        displayReflection: null,
        legacyDisplayBackground: '#020303',
        segment: '#C4831F',
        segmentBackground: '#050302',
        glassShadow: '0 0 0 2px #00000059, 0 2px 0 1px #FFFFFF0F',
        panels: darkenPanels(0.62),
        panelShadow: 'inset 0 1px 0 #FFFFFF1A, inset 0 -1px 0 #00000066',
        recessEdge: '#FFFFFF08',
        screw: '#FFFFFF0D',
        legend: '#E0A050',
        shiftLegend: '#3A9FB8',
        keycap: ['#191A1C', '#0C0D0E'],
        functionKeycap: ['#191A1C', '#0C0D0E'],
        litKeycap: ['#33240F', '#1A1207'],
        keycapShadow: createKeycapShadow('#07080A', 0.1),
        execLight: '#4FC572',
        insLight: '#E0A050',
        lampBackground: '#050506',
        lampLegend: '#6B6459',
        lampShadow: '0 1px 0 #FFFFFF0F',
        knob: ['#26282B', '#0F1011'],
    },
};
