import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, Pressable, StyleSheet, TextInput} from 'react-native';
import {findTextEdit} from 'core/entry/textEdit';
import {Icon, Text} from 'app/components';
import {radii, sizes, spacing, useTheme} from 'app/theme';

// An empty field reports no Backspace from a hardware keyboard on Android, so the hidden field starts with text to delete.
const PADDING_TEXT = ' '.repeat(500);
const PADDING_END = {start: PADDING_TEXT.length, end: PADDING_TEXT.length};
// These keyboards compose no words, so each key changes the text once.
const KEYBOARD_TYPE = Platform.select({android: 'visible-password', default: 'ascii-capable'});

function HiddenInput({ref, label, onEdit, onExhausted, onFocus, onBlur}) {
    const textRef = useRef(PADDING_TEXT);
    const [hasText, setHasText] = useState(false);

    function handleChangeText(text) {
        const edit = findTextEdit(textRef.current, text);
        textRef.current = text;
        setHasText(true);
        onEdit(edit);
        if (text === '') {
            onExhausted();
        }
    }

    return (
        <TextInput
            ref={ref}
            testID="entry-input"
            aria-label={label}
            defaultValue={PADDING_TEXT}
            selection={hasText ? undefined : PADDING_END}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            smartInsertDelete={false}
            caretHidden
            contextMenuHidden
            disableFullscreenUI
            keyboardAppearance="dark"
            keyboardType={KEYBOARD_TYPE}
            submitBehavior="submit"
            onChangeText={handleChangeText}
            onFocus={onFocus}
            onBlur={onBlur}
            style={styles.input}
        />
    );
}

/**
 * Takes the keys of the system keyboard or a hardware keyboard, and passes each edit to `onType(text, deleteCount)`.
 * The field shows no text of its own: the scratchpad is the only truth. Enter does nothing.
 */
export function KeyboardCapture({position, onType}) {
    const {t} = useTranslation();
    const {colors} = useTheme();
    const inputRef = useRef(null);
    const isScreenFocused = useIsFocused();
    const [isActive, setIsActive] = useState(false);
    const [inputKey, setInputKey] = useState(0);
    const label = t('entry.typingInto', {position: t(`unit.positions.${position}`)});

    function handleBlur() {
        setIsActive(false);
        // With a hardware keyboard nothing was dismissed: a touch elsewhere took the focus, and typing must go on.
        if (!Keyboard.isVisible()) {
            requestAnimationFrame(() => inputRef.current?.focus());
        }
    }

    return (
        <Pressable
            accessible={false}
            onPress={() => inputRef.current?.focus()}
            style={[styles.field, {backgroundColor: colors.surface, borderColor: isActive ? colors.accent : colors.border}]}>
            <Icon name="form-textbox" size={18} color={isActive ? 'accent' : 'textSecondary'} />
            <Text aria-hidden variant="secondary" color={isActive ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.label}>
                {isActive ? label : t('entry.tapToType')}
            </Text>
            {isScreenFocused && (
                <HiddenInput
                    key={inputKey}
                    ref={inputRef}
                    label={label}
                    onEdit={({insertedText, deletedText}) => onType(insertedText, [...deletedText].length)}
                    onExhausted={() => setInputKey(inputKey + 1)}
                    onFocus={() => setIsActive(true)}
                    onBlur={handleBlur}
                />
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    field: {
        flex: 1,
        height: sizes.touchTarget - spacing.xs,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radii.control,
        borderWidth: 1,
    },
    label: {flex: 1},
    // Fully transparent views are skipped by screen readers on iOS.
    input: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, opacity: 0.02, color: 'transparent', pointerEvents: 'none'},
});
