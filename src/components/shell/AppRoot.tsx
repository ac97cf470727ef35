import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { queryClient } from '@/hooks/query-client';
import { usePalette } from '@/hooks/use-palette';
import { useStartUp } from '@/hooks/app/use-start-up';
import { keepDragsFromPressing } from '@/lib/device/drags';
import { ToastHost } from '../ui/ToastHost';
import { Themed } from './Themed';

void SplashScreen.preventAutoHideAsync();
keepDragsFromPressing();

function Screens(): ReactNode {
  const isReady = useStartUp();
  const { ground } = usePalette();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="log-ascent" options={{ presentation: 'modal' }} />
      <Stack.Screen name="edit-summit" options={{ presentation: 'modal' }} />
    </Stack>
  );
}

export function AppRoot(): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <QueryClientProvider client={queryClient}>
        <Themed>
          <StatusBar style="auto" />
          <Screens />
          <ToastHost />
        </Themed>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
