import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from 'app/components';
import {useWindowClass} from 'app/hooks/useWindowClass';
import {applyOpacity, BAR_MAX_FONT_SCALE, opacities, radii, sizes, spacing, useTheme} from 'app/theme';

// VoiceOver has no trait for a single tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
    {id: 'cdu', icon: 'dialpad'},
    {id: 'connection', icon: 'access-point'},
    {id: 'settings', icon: 'tune'},
];

/** The three tabs. With `isIconOnly` they are small enough for the top strip. */
export function TabBar({selectedTab, onSelect, isIconOnly = false}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const {isShort, isNarrow} = useWindowClass();

    return (
        <View role="tablist" style={[styles.bar, !isIconOnly && styles.labelledBar, isShort && styles.shortBar]}>
            {TABS.map(({id, icon}) => {
                const isSelected = id === selectedTab;
                const color = isSelected ? 'accent' : 'textSecondary';
                return (
                    <Touchable
                        key={id}
                        testID={`tab-${id}`}
                        role={TAB_ROLE}
                        aria-label={t(`common.tabs.${id}`)}
                        aria-selected={isSelected}
                        onPress={() => onSelect(id)}
                        style={styles.tab}>
                        <View
                            style={[styles.pill, isNarrow && styles.narrowPill, isSelected && {backgroundColor: applyOpacity(colors.accent, opacities.tint)}]}>
                            <Icon name={icon} size={20} color={color} />
                            {!isIconOnly && (
                                <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
                                    {t(`common.tabs.${id}`)}
                                </Text>
                            )}
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {height: sizes.touchTarget, flexDirection: 'row'},
    labelledBar: {width: '100%', maxWidth: 440, alignSelf: 'center', paddingHorizontal: spacing.sm},
    shortBar: {height: 40},
    tab: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
    pill: {height: 34, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 14, borderRadius: radii.pill},
    narrowPill: {height: 30, gap: spacing.xs, paddingHorizontal: spacing.sm},
});
