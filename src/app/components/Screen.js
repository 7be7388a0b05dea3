import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useTheme} from 'app/theme';

/** The root of a full-screen route: the background, inside the safe area and above the keyboard. */
export function Screen({children}) {
    const {colors} = useTheme();
    return (
        <SafeAreaView style={[styles.fill, {backgroundColor: colors.background}]}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                {children}
            </KeyboardAvoidingView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
});
