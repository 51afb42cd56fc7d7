import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_FILES } from '../kit/index.ts';
import { queryClient } from '../platform/index.ts';
import { ErrorBoundary } from './ErrorBoundary.tsx';
import { Navigation } from './Navigation.tsx';
import { Shell } from './Shell.tsx';

export function App(): ReactNode {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  // If the fonts fail, the system's own will do.
  if (!hasFonts && !fontError) return null;

  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <ErrorBoundary>
        <QueryClientProvider client={queryClient}>
          <Shell>
            <Navigation />
          </Shell>
        </QueryClientProvider>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
