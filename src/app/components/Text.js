import {Text as NativeText} from 'react-native';
import {typography, useTheme} from 'app/theme';

/** App text. `variant` names a typography token and `color` a theme colour. */
export function Text({variant = 'body', color = 'text', style, ...textProps}) {
    const {colors} = useTheme();
    return <NativeText style={[typography[variant], {color: colors[color]}, style]} {...textProps} />;
}
