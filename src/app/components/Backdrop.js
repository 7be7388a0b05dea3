import {useTranslation} from 'react-i18next';
import {Animated, Pressable, StyleSheet} from 'react-native';
import {useTheme} from 'app/theme';

/** Dims the screen behind a sheet or menu, and dismisses it on a press. */
export function Backdrop({opacity, onPress}) {
    const {t} = useTranslation();
    const {colors} = useTheme();

    return (
        <Animated.View style={[StyleSheet.absoluteFill, {backgroundColor: colors.backdrop, opacity}]}>
            <Pressable testID="backdrop" role="button" aria-label={t('common.dismiss')} onPress={onPress} style={StyleSheet.absoluteFill} />
        </Animated.View>
    );
}
