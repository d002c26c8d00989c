import { QueryClientProvider } from '@tanstack/react-query';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { SpotIllustration } from '@/components/illustrations/spot-illustration';
import { AppFrame } from '@/components/navigation/app-frame';
import { EmptyState } from '@/components/ui/empty-state';
import { WarningIcon } from '@/components/ui/icons';
import { FloatingToastHost } from '@/components/ui/toast';
import { SessionProvider } from '@/context/session-provider';
import { AppThemeProvider } from '@/context/theme-provider';
import { recordInteraction } from '@/lib/api/change-check';
import { queryClient } from '@/lib/api/query-client';
import { GestureRoot, KeyboardProvider } from '@/lib/platform/interaction';
import { hideSplash } from '@/lib/platform/splash';
import { useAppFonts } from '@/lib/platform/use-app-fonts';

void SplashScreen.preventAutoHideAsync();

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplash(), []);
  return (
    <AppThemeProvider>
      <AppFrame role="main">
        <EmptyState
          illustration={<SpotIllustration icon={WarningIcon} />}
          title="Something went wrong"
          text="Your jobs, drafts and unsent messages are safe."
          action={{ label: 'Try again', onPress: () => void retry() }}
        />
      </AppFrame>
    </AppThemeProvider>
  );
}

/** Mounts once the fonts and the session have loaded. */
function RootStack() {
  useEffect(() => hideSplash(), []);
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function AppLayout() {
  const canRenderText = useAppFonts();
  return (
    <GestureRoot>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider>
            <StatusBar style="auto" />
            <AppFrame role="main" onTouchStart={recordInteraction} onPointerMove={recordInteraction}>
              <SessionProvider>{canRenderText && <RootStack />}</SessionProvider>
              <FloatingToastHost />
            </AppFrame>
          </AppThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureRoot>
  );
}
