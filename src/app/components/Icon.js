import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from 'app/theme';

/** A decorative Material Design icon, hidden from screen readers. `color` names a theme colour. */
export function Icon({name, size = 22, color = 'textSecondary'}) {
    const {colors} = useTheme();
    return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
