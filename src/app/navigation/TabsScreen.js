import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {Screen} from 'app/components';
import {useBackButton} from 'app/hooks/useBackButton';
import {useIsKeyboardVisible} from 'app/hooks/useIsKeyboardVisible';
import {useWindowClass} from 'app/hooks/useWindowClass';
import {CduScreen} from 'app/screens/cdu/CduScreen';
import {ConnectionScreen} from 'app/screens/connection/ConnectionScreen';
import {DiscoveryScreen} from 'app/screens/discovery/DiscoveryScreen';
import {RecordingPill} from 'app/screens/media/RecordingPill';
import {SettingsScreen} from 'app/screens/settings/SettingsScreen';
import {useConnection, useMedia, usePreferences} from 'app/stores/hooks';
import {spacing} from 'app/theme';
import {TabBar} from './TabBar';

/** Hosts the three tabs. The route's `tab` parameter selects one, and the CDU tab shows Discovery until a simulator is chosen. */
export function TabsScreen({navigation, route}) {
    const selectedTab = route.params?.tab ?? 'cdu';
    const selectTab = useCallback((tab) => navigation.setParams({tab}), [navigation]);
    const showCduTab = useCallback(() => selectTab('cdu'), [selectTab]);
    useBackButton(selectedTab !== 'cdu', showCduTab);

    const isFocused = useIsFocused();
    const hasPendingMedia = useMedia(({pendingItems}) => pendingItems.length > 0);
    const takePendingItem = useMedia((media) => media.takePendingItem);
    useEffect(() => {
        if (hasPendingMedia && isFocused) {
            navigation.navigate('MediaPreview', {item: takePendingItem()});
        }
    }, [hasPendingMedia, isFocused, navigation, takePendingItem]);

    const {isPhoneLandscape} = useWindowClass();
    const isKeyboardVisible = useIsKeyboardVisible();
    const hasHost = useConnection((connection) => connection.hostId !== null);
    const isUnitShown = selectedTab === 'cdu' && hasHost;
    const isDisplayOnly = usePreferences((preferences) => preferences.displayOnly) && isUnitShown;
    const hasTabsInStrip = isUnitShown && isPhoneLandscape;

    return (
        <Screen>
            <StatusBar hidden={isDisplayOnly || hasTabsInStrip} />
            <View style={styles.fill}>
                {/* The unit stays mounted behind the other tabs, so that returning to it is immediate. */}
                {hasHost && (
                    <View collapsable={false} style={isUnitShown ? styles.fill : styles.hidden}>
                        <CduScreen
                            isShown={isUnitShown}
                            tabBar={hasTabsInStrip ? <TabBar isIconOnly selectedTab={selectedTab} onSelect={selectTab} /> : null}
                        />
                    </View>
                )}
                {selectedTab === 'cdu' && !hasHost && <DiscoveryScreen />}
                {selectedTab === 'connection' && <ConnectionScreen />}
                {selectedTab === 'settings' && <SettingsScreen />}
                {!isUnitShown && (
                    <View style={styles.recordingPill}>
                        <RecordingPill />
                    </View>
                )}
            </View>
            {!isDisplayOnly && !hasTabsInStrip && !isKeyboardVisible && <TabBar selectedTab={selectedTab} onSelect={selectTab} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    hidden: {display: 'none'},
    recordingPill: {position: 'absolute', top: spacing.xs, right: spacing.lg},
});
