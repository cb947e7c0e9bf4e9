import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '@fifthset/frontend/App';
import { createServices } from '@fifthset/frontend/src/services/createServices';
import { connectFirebase } from '@fifthset/frontend/src/services/firebase';
import { connectToSite, firestoreAt } from '../test/emulator/connectToSite';
import { PROJECT, siteAt, urlOf } from '../test/emulator/site';
import { deviceNotifier } from './standIns/deviceNotifier';
import { documentMedia } from './standIns/documentMedia';
import { emulatorDocuments } from './standIns/emulatorDocuments';
import { sharedMedia } from './standIns/serverClient';
import { withVerificationBanner } from './verificationBanner';

const address = new URL(Platform.OS === 'web' ? window.location.href : String(process.env.EXPO_PUBLIC_DEV_ADDRESS));
const site = siteAt(address.hostname, Number(address.port));
const firebase = connectFirebase(PROJECT, firestoreAt(site));
connectToSite(firebase, site);

const standIns = urlOf(site, 'standIns');
const media = Platform.OS === 'web' ? sharedMedia(standIns) : documentMedia();
const notifier = deviceNotifier(standIns, () => firebase.auth.currentUser?.uid);
const services = createServices({ firebase, media, notifier });
const documents = emulatorDocuments(services.documents, site, firebase.auth);

registerRootComponent(withVerificationBanner(createApp({ ...services, documents }), firebase.auth, site));
