import { findOnPath } from './prerequisites';
import { SetupError } from './processes';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB', timezoneId: 'UTC' };

/** What a browser logs by itself when a request is refused or the network is gone. */
export const NETWORK_NOISE = /Failed to load resource|Could not reach Cloud Firestore backend/;

const DISABLED_FEATURES = [
  // Each new window would spend seconds on an address bar that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, from which these keep pages predictable and Chromium off the network.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export function launchOptions() {
  const executablePath = process.env.CHROMIUM ?? findOnPath('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) throw new SetupError('Chromium is missing. Put it on the PATH, or set CHROMIUM to its path.');

  return {
    executablePath,
    args: [
      // The Firestore SDK pings an outside host after a connection error.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--disable-gpu',
      `--disable-features=${DISABLED_FEATURES.join()}`,
    ],
  };
}
