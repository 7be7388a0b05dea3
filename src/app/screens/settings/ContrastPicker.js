import {useTranslation} from 'react-i18next';
import {StyleSheet, Text as NativeText, View} from 'react-native';
import {CONTRAST_PRESETS} from 'core/storage/preferences';
import {Text, Touchable} from 'app/components';
import {usePreference} from 'app/stores/hooks';
import {radii, spacing, themes, useTheme} from 'app/theme';

function DisplaySample({preset, isSelected}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const {displayBackground, displayColors, displayFont} = themes[preset].unit;
    const renderCells = (name, color, fontSize) => (
        <NativeText allowFontScaling={false} style={{color: displayColors[color], fontFamily: displayFont, fontSize}}>
            {t(`settings.sample.${name}`)}
        </NativeText>
    );

    return (
        <View
            aria-hidden
            style={[
                styles.sample,
                {backgroundColor: displayBackground, borderColor: isSelected ? colors.accent : colors.border},
                isSelected && styles.selectedSample,
            ]}>
            {renderCells('title', 'white', 10)}
            {renderCells('waypoint', 'magenta', 12.5)}
            <View style={styles.sampleRow}>
                {renderCells('speed', 'green', 12.5)}
                {renderCells('level', 'cyan', 12.5)}
            </View>
        </View>
    );
}

/** The three contrast presets, each shown as a sample of the display. */
export function ContrastPicker() {
    const {t} = useTranslation();
    const [contrast, setContrast] = usePreference('contrast');

    return (
        <View role="radiogroup" aria-label={t('settings.contrast')} style={styles.picker}>
            {CONTRAST_PRESETS.map((preset) => {
                const isSelected = preset === contrast;
                return (
                    <Touchable
                        key={preset}
                        role="radio"
                        aria-label={t(`settings.presets.${preset}`)}
                        aria-checked={isSelected}
                        onPress={() => setContrast(preset)}
                        style={styles.option}>
                        <DisplaySample preset={preset} isSelected={isSelected} />
                        <Text variant={isSelected ? 'label' : 'note'} color={isSelected ? 'accent' : 'textSecondary'} style={styles.name}>
                            {t(`settings.presets.${preset}`)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    picker: {flexDirection: 'row', gap: spacing.sm, padding: spacing.md},
    option: {flex: 1, gap: spacing.xs},
    sample: {height: 64, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control, borderWidth: 1},
    selectedSample: {borderWidth: 2},
    sampleRow: {flexDirection: 'row'},
    name: {textAlign: 'center'},
});
