import {useWindowDimensions} from 'react-native';

const LARGE_MIN_SIDE = 600;
const SHORT_MAX_HEIGHT = 640;
const NARROW_MAX_WIDTH = 360;

/** Classifies the window, which on a tablet in split view can be phone-sized. */
export function useWindowClass() {
    const {width, height} = useWindowDimensions();
    const isLarge = Math.min(width, height) >= LARGE_MIN_SIDE;
    const isLandscape = width > height;
    return {
        isLarge,
        isLandscape,
        isPhoneLandscape: isLandscape && !isLarge,
        isShort: !isLarge && height < SHORT_MAX_HEIGHT,
        isNarrow: width < NARROW_MAX_WIDTH,
    };
}
