import {useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

/** Fills its parent with a gradient from the `top` to the `bottom` colour. */
export function VerticalGradient({top, bottom, topOpacity = 1, bottomOpacity = 1}) {
    const gradientId = useId();
    return (
        <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
            <Defs>
                <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                    <Stop offset="0" stopColor={top} stopOpacity={topOpacity} />
                    <Stop offset="1" stopColor={bottom} stopOpacity={bottomOpacity} />
                </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
    );
}
