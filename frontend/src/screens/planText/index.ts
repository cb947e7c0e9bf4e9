export * from './PastePlanScreen';
