import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Platform, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getNextPosition} from 'core/cockpit/units';
import {clamp} from 'core/layouts/rect';
import {Backdrop, Icon, ListCard, ListRow, Text} from 'app/components';
import {useReduceMotion} from 'app/hooks/useReduceMotion';
import {useFadeIn} from 'app/hooks/animatedValues';
import {useAppModel, useCockpit, useMedia, usePreference} from 'app/stores/hooks';
import {radii, sizes, spacing, useTheme} from 'app/theme';

const MENU_WIDTH = 264;
const ANCHOR_RADIUS = 20;
// VoiceOver has no trait for a menu item.
const ITEM_ROLE = Platform.OS === 'ios' ? 'button' : 'menuitem';

function useMenuItems(navigation, position) {
    const {t} = useTranslation();
    const {takeScreenshot, startRecording, stopRecording} = useAppModel().mediaStore.getState();
    const isRecording = useMedia(({recordingStatus}) => recordingStatus !== 'idle');
    const positions = useCockpit(({aircraft}) => aircraft.positions);
    const nextPosition = useCockpit(({selectedPosition}) => getNextPosition(positions, selectedPosition));
    const [, setLastPosition] = usePreference('lastPosition');
    const [isDisplayOnly, setIsDisplayOnly] = usePreference('displayOnly');

    const closeAndRun = (action) => () => {
        navigation.goBack();
        action();
    };
    return [
        {name: 'screenshot', icon: 'camera-outline', onPress: closeAndRun(() => takeScreenshot(position))},
        isRecording
            ? {name: 'stopRecording', icon: 'stop-circle-outline', color: 'danger', onPress: closeAndRun(stopRecording)}
            : {name: 'startRecording', icon: 'record-circle-outline', color: 'danger', onPress: closeAndRun(startRecording)},
        {name: 'cameraSettings', icon: 'account-box-outline', onPress: () => navigation.replace('CameraSettings')},
        {name: 'recordingSettings', icon: 'video-outline', onPress: () => navigation.replace('RecordingSettings')},
        positions.length > 1 && {
            name: 'switchPosition',
            icon: 'swap-horizontal',
            value: t(`unit.positions.${nextPosition}`),
            onPress: closeAndRun(() => setLastPosition(nextPosition)),
        },
        {
            name: isDisplayOnly ? 'exitDisplayOnly' : 'displayOnly',
            icon: isDisplayOnly ? 'fullscreen-exit' : 'fullscreen',
            onPress: closeAndRun(() => setIsDisplayOnly(!isDisplayOnly)),
        },
    ].filter(Boolean);
}

/** The context menu of the unit at the route's `position`, opened at the window point `anchor`. */
export function UnitMenu({navigation, route}) {
    const {position, anchor} = route.params;
    const {t} = useTranslation();
    const {colors} = useTheme();
    const {triggerHaptic} = useAppModel();
    const windowSize = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const items = useMenuItems(navigation, position);
    const [menuHeight, setMenuHeight] = useState(items.length * sizes.button);
    const opacity = useFadeIn(140);
    const scale = opacity.interpolate({inputRange: [0, 1], outputRange: [useReduceMotion() ? 1 : 0.96, 1]});
    useEffect(() => triggerHaptic('key'), [triggerHaptic]);

    const minTop = insets.top + spacing.sm;
    const maxBottom = windowSize.height - insets.bottom - spacing.sm;
    const placement = {
        left: clamp(anchor.x - MENU_WIDTH / 2, insets.left + spacing.sm, windowSize.width - insets.right - spacing.sm - MENU_WIDTH),
        top: clamp(anchor.y + ANCHOR_RADIUS + spacing.sm, minTop, Math.max(maxBottom - menuHeight, minTop)),
        maxHeight: maxBottom - minTop,
    };

    return (
        <View style={styles.fill}>
            <Backdrop opacity={opacity} onPress={() => navigation.goBack()} />
            <Animated.View style={[styles.anchor, {left: anchor.x - ANCHOR_RADIUS, top: anchor.y - ANCHOR_RADIUS, borderColor: colors.accent, opacity}]} />
            <Animated.View
                testID="unit-menu"
                role="menu"
                onAccessibilityEscape={() => navigation.goBack()}
                onLayout={({nativeEvent}) => setMenuHeight(nativeEvent.layout.height)}
                style={[styles.menu, placement, {opacity, transform: [{scale}], boxShadow: `0 12px 32px ${colors.shadow}`}]}>
                <ScrollView bounces={false}>
                    <ListCard style={{backgroundColor: colors.surfaceElevated}}>
                        {items.map(({name, icon, color = 'text', value, onPress}) => (
                            <ListRow
                                key={name}
                                role={ITEM_ROLE}
                                leading={<Icon name={icon} color={color} />}
                                title={t(`cdu.menu.${name}`)}
                                trailing={
                                    value && (
                                        <Text variant="secondary" color="textSecondary">
                                            {value}
                                        </Text>
                                    )
                                }
                                onPress={onPress}
                                style={styles.item}
                            />
                        ))}
                    </ListCard>
                </ScrollView>
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    anchor: {position: 'absolute', width: 2 * ANCHOR_RADIUS, height: 2 * ANCHOR_RADIUS, borderRadius: radii.pill, borderWidth: 2, pointerEvents: 'none'},
    menu: {position: 'absolute', width: MENU_WIDTH, borderRadius: radii.card},
    item: {minHeight: sizes.button},
});
