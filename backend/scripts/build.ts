import { bundleFunctions } from './bundleFunctions';

void bundleFunctions('src/index.ts', 'dist', process.env.EXPO_PUBLIC_FIREBASE_REGION ?? '');
