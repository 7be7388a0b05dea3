import {Text} from 'react-native';
import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from 'app/theme';
import {createGlowStyle, unitStyles} from './unitStyles';

/** The legend font's capitals stand below the middle of their line; a bottom margin of this size centres them. */
const CAP_CENTERING_EM = 0.12;
const MULTILINE_HEIGHT_EM = 1.08;
const CAPTION_SIZE = 10.5;
const CAPTION_OPACITY = 0.82;

/** Lettering on a key or on the panel. Its size follows the unit, never the system text size. */
export function Legend({size, color, hasGlow = true, style, children}) {
    const {unit} = useTheme();
    const sizeStyle = {
        fontSize: size,
        lineHeight: children.includes('\n') ? MULTILINE_HEIGHT_EM * size : undefined,
        marginBottom: CAP_CENTERING_EM * size,
    };
    return (
        <Text
            allowFontScaling={false}
            style={[unitStyles.legend, sizeStyle, createGlowStyle(color ?? unit.legend, hasGlow ? unit.legendGlowOpacity : 0), style]}>
            {children}
        </Text>
    );
}

/** A symbol that the legend font lacks. */
export function LegendIcon({name, size, style}) {
    const {unit} = useTheme();
    return <MaterialDesignIcons name={name} size={size} color={unit.legend} allowFontScaling={false} style={style} aria-hidden />;
}

/** Small, widely spaced capitals engraved on the panel. */
export function Caption({scale, children}) {
    return (
        <Legend size={CAPTION_SIZE * scale} hasGlow={false} style={{letterSpacing: 1.1 * scale, opacity: CAPTION_OPACITY}}>
            {children.toUpperCase()}
        </Legend>
    );
}
