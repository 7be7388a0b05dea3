import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, Text} from 'react-native';
import {fonts, opacities, sizes, spacing, useTheme} from 'app/theme';

export function ConnectingMessage({scale}) {
    const {t} = useTranslation();
    const {colors, unit} = useTheme();
    return (
        <Text allowFontScaling={false} style={{fontFamily: unit.displayFont, fontSize: 16 * scale, letterSpacing: 3 * scale, color: colors.textSecondary}}>
            {t('unit.status.connecting')}
        </Text>
    );
}

export function UnsupportedMessage({geometry, onShowAircraft}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const fontSize = 15 * geometry.scale;
    return (
        <>
            <Text allowFontScaling={false} style={[styles.message, {fontSize, color: colors.text}]}>
                {t('unit.status.unsupported')}
            </Text>
            <Pressable role="button" onPress={() => onShowAircraft()} style={({pressed}) => [styles.button, pressed && styles.pressed]}>
                <Text allowFontScaling={false} style={[styles.action, {fontSize, color: colors.accent}]}>
                    {t('unit.status.showAircraft')}
                </Text>
            </Pressable>
        </>
    );
}

const styles = StyleSheet.create({
    message: {fontFamily: fonts.medium, textAlign: 'center', marginTop: spacing.md, marginHorizontal: spacing.sm},
    button: {height: sizes.touchTarget, flexShrink: 1, justifyContent: 'center', paddingHorizontal: spacing.lg},
    pressed: {opacity: opacities.pressed},
    action: {fontFamily: fonts.semiBold},
});
