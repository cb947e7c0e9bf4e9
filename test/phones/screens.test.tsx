import { afterEach, expect, jest, test } from '@jest/globals';
import { render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { ServicesContext } from '@fifthset/frontend/src/context/services';
import { AccountGate } from '@fifthset/frontend/src/navigation/AccountGate';
import { Root } from '@fifthset/frontend/src/navigation/Root';
// Loaded here, so that no test's patience goes on compiling it.
import '@fifthset/frontend/src/screens';
import { STOPS } from '../tour/stops';
import { readTour } from '../tour/tour';
import { demoServices } from './demoServices';

const PATIENCE = { timeout: 40_000 };
const tour = readTour();
const logged = jest.spyOn(console, 'error');

afterEach(() => {
  const errors = logged.mock.calls.splice(0);
  expect(errors).toEqual([]);
});

async function open(userId: string | null, path = '') {
  jest.mocked(getLinkingURL).mockReturnValue(`fifthset://${path}`);
  render(
    <Root>
      <ServicesContext value={demoServices(tour, userId)}>
        <AccountGate />
      </ServicesContext>
    </Root>,
  );

  await waitFor(() => {
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
    expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  }, PATIENCE);
  jest.mocked(getLinkingURL).mockReturnValue(null);
  expect(screen.queryByText('Something went wrong')).toBeNull();
}

test('Welcome mounts', async () => {
  await open(null);
  expect(screen.getByText('Forgot your password?')).toBeTruthy();
});

test('first run mounts', async () => {
  await open('newcomer');
  expect(screen.getByLabelText('Birth date')).toBeTruthy();
});

test.each(STOPS)('$screen mounts from a link for $who', async ({ screen: name, who, link }) => {
  await open(tour.ids[who], tour.pathOf(link));
  const onHome = screen.queryByText(/^Good (morning|afternoon|evening),$/) !== null;
  expect(onHome).toBe(name === 'Home' && who !== 'ewa');
});
