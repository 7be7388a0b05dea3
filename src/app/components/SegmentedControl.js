import {StyleSheet, View} from 'react-native';
import {BAR_MAX_FONT_SCALE, radii, sizes, spacing, useTheme} from 'app/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A pill of exclusive `options`, each `{value, label, spokenLabel?, testID?}`. `label` names the group for screen readers. */
export function SegmentedControl({label, options, value, onChange, isDense = false}) {
    const {colors} = useTheme();

    return (
        <View role="radiogroup" aria-label={label} style={styles.control}>
            <View style={[styles.track, {backgroundColor: colors.surfaceElevated}]} />
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        testID={option.testID}
                        role="radio"
                        aria-label={option.spokenLabel ?? option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={styles.hitArea}>
                        <View style={[styles.segment, isDense && styles.denseSegment, isSelected && {backgroundColor: colors.accent}]}>
                            <Text variant="label" color={isSelected ? 'onAccent' : 'textSecondary'} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    control: {flexDirection: 'row', paddingHorizontal: 2},
    track: {position: 'absolute', left: 0, right: 0, top: 6, bottom: 6, borderRadius: radii.pill},
    hitArea: {height: sizes.touchTarget, justifyContent: 'center'},
    segment: {height: 28, minWidth: sizes.touchTarget, paddingHorizontal: spacing.md, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center'},
    denseSegment: {paddingHorizontal: 6},
});
