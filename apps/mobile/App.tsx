import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Dialogs } from './src/components/Dialogs';
import { AppStack } from './src/navigation/AppStack';
import { useArrivals } from './src/navigation/useArrivals';
import { ArchiveGate } from './src/screens/launch/ArchiveGate';
import { FONTS, layout } from './src/theme/metrics';
import { usePalette } from './src/theme/palette';

export function App(): ReactElement {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const arrivals = useArrivals();
  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: usePalette().ground }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Dialogs>
            <ArchiveGate>
              {(fontsLoaded || fontError) && <AppStack arrivals={arrivals} />}
            </ArchiveGate>
          </Dialogs>
        </KeyboardProvider>
      </SafeAreaProvider>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}
