import { jest } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { ServicesContext } from '@fifthset/frontend/src/context/services';
import { AccountGate } from '@fifthset/frontend/src/navigation/AccountGate';
import { Root } from '@fifthset/frontend/src/navigation/Root';
import { demoServices, tour } from './demoServices';

/** More than the longest chain of reads in which each waits for the one before it to be drawn. */
const ROUNDS = 20;
const ROUND_MS = 20;

/** Runs the fake clock until the app has nothing left to read or draw. */
export async function settle() {
  for (let round = 0; round < ROUNDS; round++) await act(() => jest.advanceTimersByTimeAsync(ROUND_MS));
}

/** Starts the app from a link, signed out or as someone of the demo club. Any other name is a new account. */
export async function openApp(who: string | null, link = '') {
  jest.mocked(getLinkingURL).mockReturnValue(`fifthset://${tour.pathOf(link)}`);
  render(
    <Root>
      <ServicesContext value={demoServices(who && (tour.ids[who] ?? who))}>
        <AccountGate />
      </ServicesContext>
    </Root>,
  );
  await settle();
  // Or the app would take the next test's link for one that it has already followed.
  jest.mocked(getLinkingURL).mockReturnValue(null);
}
