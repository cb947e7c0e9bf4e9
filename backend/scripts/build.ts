import { bundleFunctions } from './bundleFunctions';

const region = process.env.EXPO_PUBLIC_FIREBASE_REGION ?? '';
if (!region) console.warn('EXPO_PUBLIC_FIREBASE_REGION is not set in frontend/.env, so this build can’t be deployed.');

void bundleFunctions('src/index.ts', 'dist', region);
