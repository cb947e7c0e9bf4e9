import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createApp } from '@fifthset/frontend/App';
import { connectFirebase } from '@fifthset/frontend/src/services/firebase';
import { connectToSite } from '../test/emulator/connectToSite';
import { PROJECT, siteAt } from '../test/emulator/site';

const address = new URL(Platform.OS === 'web' ? window.location.href : String(process.env.EXPO_PUBLIC_DEV_ADDRESS));
const site = siteAt(address.hostname, Number(address.port));
const firebase = connectToSite(connectFirebase(PROJECT), site);

registerRootComponent(createApp({ firebase, media: null, notifier: null }));
