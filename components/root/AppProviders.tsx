import { type ReactElement, type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ColorSchemeProvider } from './ColorSchemeProvider';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

import { ServicesContext } from '@/context/ServicesContext';
import { StoresContext, useStores } from '@/context/StoresContext';
import type { Services } from '@/device/services';
import { type AppStores, createAppStores } from '@/stores/appStores';
import { layout } from '@/styles/layout';

type OpenResult = { stores: AppStores } | { error: unknown };

function openStores(services: Services): OpenResult {
  try {
    return { stores: createAppStores(services) };
  } catch (error) {
    return { error };
  }
}

function ThemedApp({ children }: { children: ReactNode }): ReactElement {
  const colorScheme = useStore(useStores().settingsStore, (state) => state.settings.colorScheme);
  return (
    <ColorSchemeProvider preference={colorScheme}>
      {children}
      <DialogHost />
      <ToastHost />
    </ColorSchemeProvider>
  );
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [result, setResult] = useState(() => openStores(services));

  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            {'stores' in result ? (
              <StoresContext value={result.stores}>
                <ThemedApp>{children}</ThemedApp>
              </StoresContext>
            ) : (
              <ColorSchemeProvider preference="system">
                <DatabaseErrorScreen
                  error={result.error}
                  onRetry={() => setResult(openStores(services))}
                />
              </ColorSchemeProvider>
            )}
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
