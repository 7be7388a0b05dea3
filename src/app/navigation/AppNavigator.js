import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {AircraftScreen} from 'app/screens/aircraft/AircraftScreen';
import {UnitMenu} from 'app/screens/cdu/UnitMenu';
import {HostSheet} from 'app/screens/connection/HostSheet';
import {ListenPortSheet} from 'app/screens/connection/ListenPortSheet';
import {AddSimulatorScreen} from 'app/screens/discovery/AddSimulatorScreen';
import {RouteSheet} from 'app/screens/entry/RouteSheet';
import {MediaPreviewSheet} from 'app/screens/media/MediaPreviewSheet';
import {CameraSettingsSheet, RecordingSettingsSheet} from 'app/screens/media/RecordingSettingsSheet';
import {LayoutSheet} from 'app/screens/settings/LayoutSheet';
import {LicencesScreen} from 'app/screens/settings/LicencesScreen';
import {StoreSheet} from 'app/screens/store/StoreSheet';
import {useTheme} from 'app/theme';
import {TabsScreen} from './TabsScreen';

const Stack = createNativeStackNavigator();

const SHEET_OPTIONS = {presentation: 'containedTransparentModal', animation: 'fade', animationDuration: 200};

export function AppNavigator() {
    const {colors} = useTheme();
    const navigationTheme = useMemo(() => ({...DarkTheme, colors: {...DarkTheme.colors, background: colors.background}}), [colors]);

    return (
        <NavigationContainer theme={navigationTheme}>
            <Stack.Navigator screenOptions={{headerShown: false, title: 'LineSelect'}}>
                <Stack.Screen name="Tabs" component={TabsScreen} />
                <Stack.Screen name="AddSimulator" component={AddSimulatorScreen} />
                <Stack.Screen name="Licences" component={LicencesScreen} />
                {/* It also opens from the Store sheet, and iOS cannot push a card over a modal. */}
                <Stack.Screen name="Aircraft" component={AircraftScreen} options={{presentation: 'containedModal'}} />
                <Stack.Group screenOptions={SHEET_OPTIONS}>
                    <Stack.Screen name="CameraSettings" component={CameraSettingsSheet} />
                    <Stack.Screen name="Host" component={HostSheet} />
                    <Stack.Screen name="Layout" component={LayoutSheet} />
                    <Stack.Screen name="ListenPort" component={ListenPortSheet} />
                    <Stack.Screen name="MediaPreview" component={MediaPreviewSheet} />
                    <Stack.Screen name="RecordingSettings" component={RecordingSettingsSheet} />
                    <Stack.Screen name="Route" component={RouteSheet} />
                    <Stack.Screen name="Store" component={StoreSheet} />
                    <Stack.Screen name="UnitMenu" component={UnitMenu} />
                </Stack.Group>
            </Stack.Navigator>
        </NavigationContainer>
    );
}
