import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, Suspense, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { KeyboardNavigation } from '@/components/ui/KeyboardNavigation';
import { ToastHost } from '@/components/ui/ToastHost';
import { WelcomeGate } from '@/features/settings/components/WelcomeGate';
import { CrashBoundary } from '@/features/startup/components/CrashBoundary';
import { LaunchView } from '@/features/startup/components/LaunchView';
import { StartupFailure } from '@/features/startup/components/StartupFailure';
import { useStartup } from '@/features/startup/hooks/use-startup';
import { useSettings } from '@/hooks/use-settings';
import { AppNavigation } from '@/navigation/AppNavigation';
import { DataProvider } from '@/providers/DataProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { useServices } from '@/providers/app-context';
import { RestartContext } from '@/providers/restart-context';
import type { Services } from '@/services/services';

void SplashScreen.preventAutoHideAsync();

function ReadyApp(): ReactNode {
  const { appearance } = useSettings();
  const { setNativeAppearance } = useServices();

  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);

  return (
    <ThemeProvider appearance={appearance}>
      <OverlayProvider>
        <WelcomeGate>
          <AppNavigation />
        </WelcomeGate>
      </OverlayProvider>
      <ToastHost />
      <KeyboardNavigation />
    </ThemeProvider>
  );
}

function StartupSwitch({ services }: { services: Services }): ReactNode {
  const { startup, restartApp } = useStartup(services);
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);
  const isLoading = startup.status === 'loading' || !(isFontLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return <LaunchView />;
  if (startup.status === 'failed') {
    return <StartupFailure error={startup.error} onRetry={restartApp} />;
  }
  return (
    <RestartContext value={restartApp}>
      <DataProvider key={startup.launchId} context={startup.context}>
        <CrashBoundary>
          <Suspense fallback={<LaunchView />}>
            <ReadyApp />
          </Suspense>
        </CrashBoundary>
      </DataProvider>
    </RestartContext>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider appearance="system">
            <StartupSwitch services={services} />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
