import {Animated, Platform, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FullWindowOverlay} from 'react-native-screens';
import {Text} from 'app/components';
import {useAnnouncement} from 'app/hooks/useAnnouncement';
import {useFadeIn} from 'app/hooks/animatedValues';
import {useToast} from 'app/stores/hooks';
import {radii, sizes, spacing, useTheme} from 'app/theme';

function ToastBubble({text}) {
    const {colors} = useTheme();
    const insets = useSafeAreaInsets();
    const opacity = useFadeIn(200);
    useAnnouncement(text);

    return (
        <Animated.View style={[styles.frame, {top: insets.top + 2, opacity}]}>
            <Text
                testID="toast"
                variant="label"
                style={[styles.bubble, {backgroundColor: colors.surfaceElevated, borderColor: colors.border, boxShadow: `0 4px 16px ${colors.shadow}`}]}>
                {text}
            </Text>
        </Animated.View>
    );
}

/** The current toast, over the top strip, where it hides no key and takes no touch. */
export function Toast() {
    const text = useToast((toast) => toast.text);
    if (text === null) {
        return null;
    }
    const bubble = <ToastBubble key={text} text={text} />;
    // iOS presents sheets above the whole root view.
    return Platform.OS === 'ios' ? <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{bubble}</FullWindowOverlay> : bubble;
}

const styles = StyleSheet.create({
    frame: {position: 'absolute', left: spacing.sm, right: spacing.sm, alignItems: 'center', pointerEvents: 'none'},
    bubble: {
        width: '100%',
        maxWidth: sizes.sheetWidth,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm + 2,
        borderRadius: radii.card,
        borderWidth: 1,
        textAlign: 'center',
    },
});
