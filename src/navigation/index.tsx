import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Routes } from '../../types';
import { IconAction } from '../components/IconAction';
import { Colors } from '../constants/Colors';
import { AboutScreen } from '../screens/AboutScreen';
import { ConnectDeviceScreen } from '../screens/ConnectDeviceScreen';
import { CrankshaftScreen } from '../screens/CrankshaftScreen';
import { EditDetailsScreen } from '../screens/EditDetailsScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { MachineScreen } from '../screens/MachineScreen';
import { MonitorScreen } from '../screens/MonitorScreen';
import { QrScannerScreen } from '../screens/QrScannerScreen';
import { RecordScreen } from '../screens/RecordScreen';
import { ReportBuilderScreen } from '../screens/ReportBuilderScreen';
import { ReportPreviewScreen } from '../screens/ReportPreviewScreen';
import { SavedReportScreen } from '../screens/SavedReportScreen';
import { SessionReviewScreen } from '../screens/SessionReviewScreen';
import { SessionSetupScreen } from '../screens/SessionSetupScreen';
import { SettingsScreen } from '../screens/SettingsScreen';

const Stack = createNativeStackNavigator<Routes>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: Colors.brand, background: Colors.page } };

const screenOptions: NativeStackNavigationOptions = {
  headerStyle: { backgroundColor: Colors.brand },
  headerTintColor: Colors.surface,
  headerTitleStyle: { fontSize: 20, fontWeight: '600' },
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
  headerShadowVisible: false,
};

export function AppNavigator() {
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen
          name="Home"
          component={HomeScreen}
          options={({ navigation }) => ({
            title: 'Runtrue',
            headerRight: () => (
              <IconAction
                icon="cog-outline"
                label="Settings"
                color={Colors.surface}
                onPress={() => navigation.navigate('Settings')}
              />
            ),
          })}
        />
        <Stack.Screen name="ConnectDevice" component={ConnectDeviceScreen} options={{ title: 'Connect Device' }} />
        <Stack.Screen name="Monitor" component={MonitorScreen} />
        <Stack.Screen name="SessionSetup" component={SessionSetupScreen} options={{ title: 'Session Setup' }} />
        <Stack.Screen name="QrScanner" component={QrScannerScreen} options={{ title: 'QR Scanner' }} />
        {/* A drag across a plot must not be taken for iOS's swipe back. */}
        <Stack.Screen name="Record" component={RecordScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Crankshaft" component={CrankshaftScreen} />
        <Stack.Screen
          name="SessionReview"
          component={SessionReviewScreen}
          options={{ title: 'Session Review', fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="EditDetails" component={EditDetailsScreen} options={{ title: 'Edit Details' }} />
        <Stack.Screen name="Machine" component={MachineScreen} />
        <Stack.Screen name="ReportBuilder" component={ReportBuilderScreen} options={{ title: 'Report Builder' }} />
        <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} options={{ title: 'Report Preview' }} />
        <Stack.Screen name="SavedReport" component={SavedReportScreen} options={{ title: 'Report' }} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
