import type { Call, Notifier } from '@fifthset/domain';
import type { DeviceStorage } from '../types/storage';
import { createAccounts, type Accounts } from './accounts';
import { createCall } from './calls';
import { createDocuments, type Documents } from './documents';
import type { Firebase } from './firebase';
import type { MediaStore } from './mediaStore';
import { deviceStorage } from './storage';
import { createRemote, type Remote } from './sync/remote';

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
  storage: DeviceStorage;
}

export function createServices({ firebase, media, notifier }: Dependencies): Services {
  const call = createCall(firebase.functions);

  return {
    accounts: createAccounts(firebase.auth, deviceStorage),
    call,
    documents: createDocuments(firebase.firestore),
    remote: createRemote(firebase.firestore, () => call('serverTime', {})),
    storage: deviceStorage,
    media,
    notifier,
  };
}
