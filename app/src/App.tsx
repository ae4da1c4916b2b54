import { QueryClientProvider, focusManager, useQuery } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { Box } from '~/components/Box';
import { ErrorBoundary } from '~/components/ErrorBoundary';
import { ErrorState } from '~/components/states';
import { openServices } from '~/data/services';
import { createQueryClient } from '~/data/storage/queryClient';
import { ServicesContext } from '~/data/useServices';
import { RootNavigator } from '~/navigation/RootNavigator';
import { loadStudentScreens } from '~/navigation/studentScreens';
import { thisDevice } from '~/platform/device';
import { loadFonts } from '~/platform/fonts';
import { onWakeUp } from '~/platform/wakeUps';
import { AppearanceProvider } from '~/styles/appearance';
import { metrics } from '~/styles/theme';

void SplashScreen.preventAutoHideAsync();
focusManager.setEventListener((refetchStale) => onWakeUp(() => refetchStale()));

async function start() {
  const [services] = await Promise.all([
    openServices(thisDevice(), loadStudentScreens),
    // The system's font is better than no app.
    loadFonts().catch(() => undefined),
  ]);
  return services;
}

const BarePage = ({ children }: { children?: ReactNode }) => (
  <Box fill ground="background" style={styles.page}>
    {children}
  </Box>
);

function Startup() {
  const opening = useQuery({
    queryKey: ['services'],
    queryFn: start,
    staleTime: 'static',
    structuralSharing: false,
  });

  useEffect(() => {
    if (!opening.isPending) SplashScreen.hide();
    // The rest loads while the student types. Signing in tries again, and shows any failure.
    opening.data?.prepare().catch(() => undefined);
  }, [opening.isPending, opening.data]);

  if (opening.isPending) return <BarePage />;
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

const styles = StyleSheet.create({ page: { paddingHorizontal: metrics.margin } });
