import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { paperSettings } from './src/components/Icon';
import { LaunchGate } from './src/components/LaunchGate';
import { paperTheme } from './src/constants/Theme';
import { DialogsProvider } from './src/context/DialogsContext';
import { AppNavigator } from './src/navigation';
import type { Services } from './src/services';

export default function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme} settings={paperSettings}>
            <LaunchGate services={services}>
              <ErrorBoundary>
                <DialogsProvider>
                  <AppNavigator />
                  <StatusBar style="light" />
                </DialogsProvider>
              </ErrorBoundary>
            </LaunchGate>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
