import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsKeyboardVisible} from 'app/hooks/useIsKeyboardVisible';
import {useReduceMotion} from 'app/hooks/useReduceMotion';
import {startAnimation, useAnimatedValue, useFadeIn} from 'app/hooks/animatedValues';
import {useWindowClass} from 'app/hooks/useWindowClass';
import {radii, sizes, spacing, useTheme} from 'app/theme';
import {Backdrop} from './Backdrop';
import {IconButton} from './IconButton';
import {Text} from './Text';

const ENTRY_DISTANCE = 160;
const DISMISS_DISTANCE = 80;

/** The body of a transparent modal route: a bottom sheet on a phone and a centred card on a tablet. `footer` does not scroll. */
export function Sheet({title, subtitle, children, footer, testID}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const {isLarge} = useWindowClass();
    const bottomInset = useIsKeyboardVisible() || isLarge ? 0 : insets.bottom;
    const isReduceMotionEnabled = useReduceMotion();
    const opacity = useFadeIn(280);
    const entryOffset = opacity.interpolate({inputRange: [0, 1], outputRange: [isReduceMotionEnabled ? 0 : ENTRY_DISTANCE, 0]});
    const dragOffset = useAnimatedValue(0);

    const closeSheet = () => navigation.goBack();
    const dragGesture = usePanGesture({
        enabled: !isLarge,
        activeOffsetY: spacing.sm,
        onUpdate: ({translationY}) => dragOffset.setValue(Math.max(0, translationY)),
        onDeactivate: ({translationY}) => {
            startAnimation(dragOffset, 0, 200);
            if (translationY > DISMISS_DISTANCE) {
                closeSheet();
            }
        },
    });

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Backdrop opacity={opacity} onPress={closeSheet} />
            <View style={[styles.frame, isLarge && styles.centredFrame, {paddingTop: insets.top + spacing.sm}]}>
                <Animated.View
                    testID={testID}
                    role="dialog"
                    aria-label={title}
                    onAccessibilityEscape={closeSheet}
                    style={[
                        styles.sheet,
                        isLarge && styles.card,
                        {
                            backgroundColor: colors.background,
                            borderColor: colors.border,
                            opacity,
                            transform: [{translateY: Animated.add(entryOffset, dragOffset)}],
                        },
                    ]}>
                    <GestureDetector gesture={dragGesture}>
                        <View collapsable={false} style={styles.header}>
                            <View style={[styles.handle, !isLarge && {backgroundColor: colors.track}]} />
                            <View style={styles.titleLine}>
                                <Text role="heading" variant="title" style={styles.fill}>
                                    {title}
                                </Text>
                                <IconButton icon="close" isFilled label={t('common.close')} onPress={closeSheet} />
                            </View>
                        </View>
                    </GestureDetector>
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        indicatorStyle="white"
                        style={styles.scrollView}
                        contentContainerStyle={[styles.content, {paddingBottom: footer ? spacing.xs : Math.max(bottomInset, spacing.lg)}]}>
                        {Boolean(subtitle) && (
                            <Text variant="secondary" color="textSecondary" style={styles.subtitle}>
                                {subtitle}
                            </Text>
                        )}
                        {children}
                    </ScrollView>
                    {footer && <View style={[styles.footer, {paddingBottom: Math.max(bottomInset, spacing.xs)}]}>{footer}</View>}
                </Animated.View>
            </View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    frame: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none'},
    centredFrame: {justifyContent: 'center', paddingBottom: spacing.xl},
    sheet: {
        width: '100%',
        maxWidth: sizes.sheetWidth,
        flexShrink: 1,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        borderTopWidth: StyleSheet.hairlineWidth,
        overflow: 'hidden',
    },
    card: {borderRadius: radii.sheet, borderWidth: StyleSheet.hairlineWidth},
    header: {paddingTop: spacing.sm, paddingLeft: spacing.lg + spacing.xs, paddingRight: spacing.sm + 2},
    handle: {width: 40, height: 4, alignSelf: 'center', marginRight: spacing.sm + 2, borderRadius: radii.pill},
    titleLine: {flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs},
    scrollView: {flexGrow: 0},
    content: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md},
    footer: {paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.xs},
    subtitle: {paddingHorizontal: spacing.xs, marginTop: -spacing.xs},
});
