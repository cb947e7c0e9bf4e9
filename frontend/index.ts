import { registerRootComponent } from 'expo';
import { createApp, createSetupNotice } from './App';
import { readEnvironment } from './src/config/environment';
import { createServices } from './src/services/createServices';
import { connectFirebase } from './src/services/firebase';

const { settings, missing } = readEnvironment();

// Fifth Set names no push or media vendor. docs/deployment.md shows how to plug one in here.
registerRootComponent(
  settings
    ? createApp(createServices({ firebase: connectFirebase(settings), media: null, notifier: null }))
    : createSetupNotice(missing),
);
