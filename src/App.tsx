import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { DeviceProvider } from './components/providers/DeviceProvider';
import { ServicesProvider } from './components/providers/ServicesProvider';
import { ThemeProvider } from './components/providers/ThemeProvider';
import { ToastProvider } from './components/providers/ToastProvider';
import type { Device } from './device/device';
import { createI18n } from './i18n/create-i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/startup/CrashScreen';
import { UnconfiguredScreen } from './screens/startup/UnconfiguredScreen';

interface AppProps {
  device: Device;
}

export default function App({ device }: AppProps) {
  const [i18n] = useState(createI18n);
  return (
    <DeviceProvider device={device}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ErrorBoundary fallback={CrashScreen}>
              {device.firebase ? (
                <ServicesProvider
                  settings={device.firebase}
                  translations={i18n}
                >
                  {/* A screen that throws must not stop a running round. */}
                  <ErrorBoundary fallback={CrashScreen}>
                    <ToastProvider>
                      <RootNavigator />
                    </ToastProvider>
                  </ErrorBoundary>
                </ServicesProvider>
              ) : (
                <UnconfiguredScreen />
              )}
            </ErrorBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </DeviceProvider>
  );
}
