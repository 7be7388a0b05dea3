import {fonts} from './tokens';

/** Look of the unit, by contrast preset. */
export const unitTokens = {
    standard: {
        displayBackground: '#05080A',
        displayColors: {white: '#F2F5F7', green: '#3DF06E', cyan: '#3FD8FF', magenta: '#FF6BF0', amber: '#FFA826', red: '#FF5A52', yellow: '#FFEE4D'},
        displayFont: fonts.display,
    },
    highContrast: {
        displayBackground: '#000000',
        displayColors: {white: '#FFFFFF', green: '#5CFF85', cyan: '#70E8FF', magenta: '#FF9CF7', amber: '#FFC252', red: '#FF8A82', yellow: '#FFFF66'},
        displayFont: fonts.displayBold,
    },
    night: {
        displayBackground: '#020303',
        displayColors: {white: '#B8B2A6', green: '#35AD58', cyan: '#3A9FB8', magenta: '#BF5FB5', amber: '#C4831F', red: '#D4524A', yellow: '#B8AA3D'},
        displayFont: fonts.display,
    },
};
