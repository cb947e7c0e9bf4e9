import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '../components/ui';
import { i18n } from '../i18n';
import { FeedbackProvider } from './FeedbackProvider';

/** What every screen can count on, signed in or not. */
export function Root({ children }: PropsWithChildren): ReactNode {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <CrashBoundary>
          <FeedbackProvider>{children}</FeedbackProvider>
        </CrashBoundary>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
