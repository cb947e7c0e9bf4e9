import type { ComponentType, ReactNode } from 'react';
import { SetupNotice } from './src/components/account/SetupNotice';
import { ServicesContext } from './src/context/services';
import { AccountGate } from './src/navigation/AccountGate';
import { Root } from './src/navigation/Root';
import type { Services } from './src/services/createServices';

/** The whole app, over the services that an entry point hands in. */
export function createApp(services: Services): ComponentType {
  return function App(): ReactNode {
    return (
      <Root>
        <ServicesContext value={services}>
          <AccountGate />
        </ServicesContext>
      </Root>
    );
  };
}

/** Shown instead of the app by a build that lacks its Firebase settings. */
export function createSetupNotice(missing: string[]): ComponentType {
  return function App(): ReactNode {
    return (
      <Root>
        <SetupNotice missing={missing} />
      </Root>
    );
  };
}
