import { StatusBar } from 'expo-status-bar';
import type { ComponentType, PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SetupNotice } from './src/components/account/SetupNotice';
import { CrashBoundary } from './src/components/ui';
import { ServicesContext } from './src/context/services';
import { i18n } from './src/i18n';
import { AccountGate } from './src/navigation/AccountGate';
import { FeedbackProvider } from './src/navigation/FeedbackProvider';
import { createServices, type Dependencies } from './src/services/createServices';

function Shell({ children }: PropsWithChildren): ReactNode {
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

/** The whole app, over whatever Firebase project, MediaStore and Notifier an entry point hands in. */
export function createApp(dependencies: Dependencies): ComponentType {
  const services = createServices(dependencies);

  return function App(): ReactNode {
    return (
      <Shell>
        <ServicesContext value={services}>
          <AccountGate />
        </ServicesContext>
      </Shell>
    );
  };
}

/** Shown instead of the app by a build that lacks its Firebase settings. */
export function createSetupNotice(missing: string[]): ComponentType {
  return function App(): ReactNode {
    return (
      <Shell>
        <SetupNotice missing={missing} />
      </Shell>
    );
  };
}
