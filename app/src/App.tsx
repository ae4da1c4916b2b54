import { Ubuntu_400Regular } from '@expo-google-fonts/ubuntu/400Regular';
import { Ubuntu_500Medium } from '@expo-google-fonts/ubuntu/500Medium';
import { Ubuntu_700Bold } from '@expo-google-fonts/ubuntu/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { QueryClientProvider, focusManager, useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ErrorBoundary } from '~/components/ErrorBoundary';
import { ErrorState } from '~/components/states';
import { openServices } from '~/data/services';
import { createQueryClient } from '~/data/storage/queryClient';
import { ServicesContext } from '~/data/useServices';
import { RootNavigator } from '~/navigation/RootNavigator';
import { thisDevice } from '~/platform/device';
import { onWakeUp } from '~/platform/wakeUps';
import { AppearanceProvider, useAppearance } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

void SplashScreen.preventAutoHideAsync();
focusManager.setEventListener((refetchStale) => onWakeUp(() => refetchStale()));

const FONT_FILES = { Ubuntu_400Regular, Ubuntu_500Medium, Ubuntu_700Bold, ...Feather.font };

function BarePage({ children }: { children?: ReactNode }) {
  const { colors } = useAppearance();
  return <View style={[styles.page, { backgroundColor: colors.background }]}>{children}</View>;
}

function Startup() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const opening = useQuery({
    queryKey: ['services'],
    queryFn: () => openServices(thisDevice()),
    staleTime: 'static',
    structuralSharing: false,
  });
  // The system's font is better than no app.
  const ready = !opening.isPending && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return <BarePage />;
  if (opening.isError) {
    return (
      <BarePage>
        <ErrorState error={opening.error} onRetry={opening.refetch} />
      </BarePage>
    );
  }
  return (
    <ServicesContext value={opening.data}>
      <Provider store={opening.data.store}>
        <ErrorBoundary frame={(message) => <BarePage>{message}</BarePage>}>
          <RootNavigator />
        </ErrorBoundary>
      </Provider>
    </ServicesContext>
  );
}

export function App() {
  const [queryClient] = useState(createQueryClient);
  return (
    <SafeAreaProvider>
      <AppearanceProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <Startup />
        </QueryClientProvider>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, paddingHorizontal: metrics.margin } });
