import {Animated, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from 'app/components';
import {useAnnouncement} from 'app/hooks/useAnnouncement';
import {useTransitionValue} from 'app/hooks/useTransitionValue';
import {useToast} from 'app/stores/hooks';
import {radii, sizes, spacing, useTheme} from 'app/theme';

function ToastBubble({text}) {
    const {colors} = useTheme();
    const insets = useSafeAreaInsets();
    const opacity = useTransitionValue(1, {initialValue: 0, durationMs: 200});
    useAnnouncement(text);

    return (
        <Animated.View style={[styles.frame, {top: insets.top + spacing.xs, opacity}]}>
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
    return text === null ? null : <ToastBubble key={text} text={text} />;
}

const styles = StyleSheet.create({
    frame: {position: 'absolute', left: spacing.md, right: spacing.md, alignItems: 'center', pointerEvents: 'none'},
    bubble: {
        maxWidth: sizes.sheetWidth,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm + 1,
        borderRadius: radii.sheet,
        borderWidth: 1,
        textAlign: 'center',
    },
});
