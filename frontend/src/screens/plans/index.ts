export { PlanBuilderScreen } from './builder/PlanBuilderScreen';
export { PlanScreen } from './PlanScreen';
export { TrainingScreen } from './TrainingScreen';
