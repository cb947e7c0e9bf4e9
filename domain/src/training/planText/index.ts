export * from './writePlanText';
