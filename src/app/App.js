import {useEffect, useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {AppNavigator} from './navigation/AppNavigator';
import {ErrorBoundary} from './screens/ErrorBoundary';
import {ErrorScreen} from './screens/ErrorScreen';
import {Toast} from './screens/Toast';
import {createAppModel} from './stores/appModel';
import {AppModelContext, usePreferences} from './stores/hooks';
import {ThemeContext, themes} from './theme';

function ThemedApp() {
    const contrast = usePreferences((preferences) => preferences.contrast);
    return (
        <ThemeContext value={themes[contrast]}>
            <ErrorBoundary>
                <AppNavigator />
                <Toast />
            </ErrorBoundary>
        </ThemeContext>
    );
}

function Startup({services, onRetry}) {
    const [{model, error}, setResult] = useState({});

    useEffect(() => {
        const modelPromise = createAppModel(services);
        modelPromise.then(
            (createdModel) => setResult({model: createdModel}),
            (startupError) => setResult({error: startupError}),
        );
        return () => {
            modelPromise.then(
                (createdModel) => createdModel.dispose(),
                () => {},
            );
        };
    }, [services]);

    if (error) {
        return <ErrorScreen kind="startup" error={error} onRetry={onRetry} />;
    }
    // Loading takes a few milliseconds, during which the root continues the dark launch screen.
    return model ? (
        <AppModelContext value={model}>
            <ThemedApp />
        </AppModelContext>
    ) : null;
}

/** The root component. `services` holds one adapter for each port of `core/ports/services`. */
export function App({services}) {
    const [attemptIndex, setAttemptIndex] = useState(0);

    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar barStyle="light-content" />
                <Startup key={attemptIndex} services={services} onRetry={() => setAttemptIndex(attemptIndex + 1)} />
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: {flex: 1, backgroundColor: themes.standard.colors.background},
});
