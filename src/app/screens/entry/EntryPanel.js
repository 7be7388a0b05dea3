import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, SegmentedControl, StatusMessage, Text} from 'app/components';
import {useIsKeyboardVisible} from 'app/hooks/useIsKeyboardVisible';
import {useWindowClass} from 'app/hooks/useWindowClass';
import {useStoredRoute} from 'app/stores/hooks';
import {spacing} from 'app/theme';
import {KeyboardCapture} from './KeyboardCapture';
import {PageKeys} from './PageKeys';
import {RouteChips} from './RouteChips';
import {useTextEntry} from './useTextEntry';

const MODES = ['keyboard', 'route'];

function RouteHeader() {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const hasRoute = useStoredRoute(({text}) => text.trim() !== '');

    return (
        hasRoute && (
            <>
                <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.hint}>
                    {t('entry.routeHint')}
                </Text>
                <IconButton icon="pencil-outline" color="accent" label={t('entry.editRoute')} onPress={() => navigation.navigate('Route')} />
            </>
        )
    );
}

/**
 * Replaces the keypad of `unit` with keyboard entry or the pasted route. Beside the on-screen keyboard it takes as little
 * room as it can. `onClose` is given while the top strip, which has the usual close button, is hidden.
 */
export function EntryPanel({unit, onClose}) {
    const {t} = useTranslation();
    const {isPhoneLandscape, isShort, isLarge} = useWindowClass();
    const isKeyboardVisible = useIsKeyboardVisible();
    const entry = useTextEntry(unit);
    const [mode, setMode] = useState('keyboard');
    const isRouteMode = mode === 'route';
    const isCramped = isKeyboardVisible && isShort;
    const routeHeightStyle = isLarge ? styles.tabletRoutePanel : styles.phoneRoutePanel;

    return (
        <View testID="entry-panel" style={[styles.panel, isPhoneLandscape ? styles.sidePanel : isRouteMode && routeHeightStyle]}>
            <View style={styles.header}>
                <SegmentedControl
                    label={t('entry.mode')}
                    options={MODES.map((value) => ({value, label: t(`entry.modes.${value}`)}))}
                    value={mode}
                    onChange={setMode}
                    isDense
                />
                {isRouteMode ? <RouteHeader /> : <KeyboardCapture position={unit.position} onType={entry.typeText} />}
            </View>
            {!isCramped && <PageKeys unit={unit} entry={entry} />}
            {onClose && (
                <View style={styles.header}>
                    <Text variant="caption" color="textSecondary" style={styles.hint}>
                        {t('entry.rotateHint')}
                    </Text>
                    <IconButton icon="keyboard-close-outline" color="accent" label={t('entry.close')} onPress={onClose} />
                </View>
            )}
            {entry.error && <StatusMessage text={entry.error} />}
            {isRouteMode && <RouteChips layout={unit.layout} entry={entry} />}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: {width: '100%', maxWidth: 720, alignSelf: 'center', gap: spacing.xs + 2, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs},
    sidePanel: {width: '48%', alignSelf: 'stretch', paddingTop: 0},
    phoneRoutePanel: {height: '50%'},
    tabletRoutePanel: {height: '38%'},
    header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
    hint: {flex: 1},
});
