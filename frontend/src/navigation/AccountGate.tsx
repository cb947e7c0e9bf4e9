import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView, Screen } from '../components/ui';
import { AccessContext, UserContext } from '../context/user';
import { useWorkspace, WorkspaceContext } from '../context/workspace';
import { useOpenDatabase } from '../hooks/account/useOpenDatabase';
import { useOpenWorkspace } from '../hooks/account/useOpenWorkspace';
import { allLoaded } from '../hooks/loadables';
import { useDocument } from '../hooks/useDocuments';
import { FirstRunScreen } from '../screens/account/FirstRunScreen';
import { SignOutButton } from '../screens/account/SignOutButton';
import { WelcomeScreen } from '../screens/account/WelcomeScreen';
import type { Loadable } from '../types/loadable';
import { RootStack } from './RootStack';

function Starting({ query, footer }: { query: Loadable<unknown>; footer?: ReactNode }): ReactNode {
  return (
    <Screen footer={footer}>
      <QueryView query={query} skeleton={[56, 72, 180, 120]}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function ProfileGate(): ReactNode {
  const { userId } = useWorkspace();
  const profile = allLoaded({
    user: useDocument('users', userId, { keep: true }),
    access: useDocument('access', userId, { keep: true }),
  });
  // With a profile in the cache, Home is drawn first.
  useOpenDatabase(!profile.data?.user || !profile.data.access);

  if (!profile.data) return <Starting query={profile} footer={profile.error && <SignOutButton />} />;
  if (!profile.data.user || !profile.data.access) return <FirstRunScreen />;
  return (
    <UserContext value={profile.data.user}>
      <AccessContext value={profile.data.access}>
        <RootStack />
      </AccessContext>
    </UserContext>
  );
}

/** Welcome and first run stand before the navigator, so the link that opened the app is still there after them. */
export function AccountGate(): ReactNode {
  const workspace = useOpenWorkspace();

  if (workspace.data === undefined) return <Starting query={workspace} />;
  if (workspace.data === null) return <WelcomeScreen />;
  return (
    <WorkspaceContext value={workspace.data}>
      <QueryClientProvider client={workspace.data.queryClient}>
        <ProfileGate />
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
