import type { Call, Notifier } from '@fifthset/domain';
import type { DeviceStorage } from '../types/storage';
import { createAccounts, type Accounts } from './accounts';
import { createCall } from './calls';
import { deferDatabase } from './deferredDatabase';
import type { Documents } from './documents';
import type { Firebase } from './firebase';
import type { MediaStore } from './mediaStore';
import { deviceStorage } from './storage';
import type { Remote } from './sync/remote';

/** What an entry point hands in. With no MediaStore or Notifier, the app hides what needs one. */
export interface Dependencies {
  firebase: Firebase;
  media: MediaStore | null;
  notifier: Notifier | null;
}

export interface Services extends Omit<Dependencies, 'firebase'> {
  accounts: Accounts;
  call: Call;
  documents: Documents;
  remote: Remote;
  /** `documents` and `remote.send` wait for this. */
  openDatabase: () => void;
  storage: DeviceStorage;
}

export function createServices({ firebase, media, notifier }: Dependencies): Services {
  const call = createCall(firebase.functions);
  const { documents, send, open } = deferDatabase(firebase.loadDatabase);

  return {
    accounts: createAccounts(firebase.auth, deviceStorage),
    call,
    documents,
    remote: { send, time: () => call('serverTime', {}) },
    openDatabase: open,
    storage: deviceStorage,
    media,
    notifier,
  };
}
