import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('appName')}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('failure.crash')}
        text={t('failure.crashHelp')}
        action={{ label: t('retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** Around each screen, so that one that fails leaves Back and the tabs working, and around the app. */
export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
