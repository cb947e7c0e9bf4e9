import { format } from 'node:util';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Modal, Platform } from 'react-native';
import * as deferred from '@fifthset/frontend/src/screens';
import { FirstRunScreen } from '@fifthset/frontend/src/screens/account/FirstRunScreen';
import { WelcomeScreen } from '@fifthset/frontend/src/screens/account/WelcomeScreen';
import { HomeScreen } from '@fifthset/frontend/src/screens/home/HomeScreen';
import { STOPS } from '../tour/stops';
import { openApp, settle } from './openApp';

const SCREENS: Record<string, unknown> = { ...deferred, HomeScreen, WelcomeScreen, FirstRunScreen };
const VISITS = [
  { screen: 'Welcome', who: null, link: '' },
  { screen: 'FirstRun', who: 'newcomer', link: '' },
  ...STOPS.filter((stop, index) => stop.screen !== STOPS[index - 1]?.screen),
];

/** Reanimated finds no native view behind the test renderer's scroll view. */
const EXPECTED = /animatedRef is not initialized in useScrollOffset/;
const complaints: string[] = [];
for (const level of ['error', 'warn'] as const) {
  jest.spyOn(console, level).mockImplementation((...parts) => void complaints.push(format(...parts)));
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => expect(complaints.splice(0).filter((complaint) => !EXPECTED.test(complaint))).toEqual([]));

/** A browser draws a string wherever it stands, and a phone only inside a Text. */
function strayStrings() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && !type.endsWith('Text')).flatMap(
    function strings({ children }): string[] {
      return children.flatMap((child) =>
        typeof child === 'string' ? [child] : typeof child.type === 'string' ? [] : strings(child),
      );
    },
  );
}

const press = (name: string | RegExp) => fireEvent.press(screen.getAllByRole('button', { name })[0]);
const openSheets = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);

test.each(VISITS)('$screen mounts', async ({ screen: name, who, link }) => {
  await openApp(who, link);

  expect(screen.UNSAFE_queryAllByType(SCREENS[`${name}Screen`] as ComponentType).length).toBeGreaterThan(0);
  expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  expect(strayStrings()).toEqual([]);
});

test('a menu gives way to a sheet, which on iOS waits until the menu has gone', async () => {
  await openApp('noor', 'workout');
  press(/^Options for/);
  await settle();

  press(/^Swap/);
  expect(openSheets()).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await settle();
  expect(openSheets()).toEqual(['Choose an exercise']);
  expect(strayStrings()).toEqual([]);
});
