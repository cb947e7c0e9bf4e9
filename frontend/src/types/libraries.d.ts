import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';
import type { en } from '../i18n/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

// Firebase exports this on phones but leaves it out of the types that it publishes.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
