import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createQueryClient } from '../../hooks/queryClient';
import { StoreContext } from '../../hooks/StoreContext';
import { FONT_ASSETS } from '../../theme/fontAssets';
import { AppNavigator } from './AppNavigator';
import { StorageErrorScreen } from './StorageErrorScreen';
import { useOpenedStore } from './useOpenedStore';

/** Renders nothing, which leaves the splash screen up, until the fonts and the database are ready. */
export function RootLayout() {
  const [queryClient] = useState(createQueryClient);
  const { result, retry } = useOpenedStore(queryClient);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (fontError) throw fontError;
  if (!result || !areFontsLoaded) return null;
  if (!result.ok) return <StorageErrorScreen failure={result.failure} onRetry={retry} />;

  return (
    <QueryClientProvider client={queryClient}>
      <StoreContext value={result.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppNavigator />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreContext>
    </QueryClientProvider>
  );
}
