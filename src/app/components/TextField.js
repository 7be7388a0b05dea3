import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {fonts, radii, sizes, spacing, useTheme} from 'app/theme';
import {Text} from './Text';

/** A labelled input with autocorrection off. Remaining props go to the `TextInput`. */
export function TextField({label, isInvalid = false, style, inputStyle, onFocus, onBlur, ...inputProps}) {
    const {colors} = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const validBorderColor = isFocused ? colors.accent : colors.border;

    return (
        <View style={[styles.field, style]}>
            <Text variant="caption" color="textSecondary" aria-hidden>
                {label}
            </Text>
            <TextInput
                aria-label={label}
                autoCorrect={false}
                autoComplete="off"
                disableFullscreenUI
                keyboardAppearance="dark"
                placeholderTextColor={colors.textSecondary}
                selectionColor={colors.accent}
                onFocus={() => {
                    setIsFocused(true);
                    onFocus?.();
                }}
                onBlur={() => {
                    setIsFocused(false);
                    onBlur?.();
                }}
                style={[
                    styles.input,
                    {color: colors.text, backgroundColor: colors.background, borderColor: isInvalid ? colors.danger : validBorderColor},
                    inputStyle,
                ]}
                {...inputProps}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    field: {gap: spacing.xs},
    input: {
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.control,
        borderWidth: 1,
        fontFamily: fonts.regular,
        fontSize: 16,
    },
});
