import type { ReactNode } from 'react';
import { useWhoseTraining } from '../../hooks/progress/useWhoseTraining';
import type { ScreenProps } from '../../types/routes';
import { ExerciseProgress } from './ExerciseProgress';
import { TrainedExercises } from './TrainedExercises';

export function ProgressScreen({ route: { params } }: ScreenProps<'Progress'>): ReactNode {
  const athlete = useWhoseTraining(params?.athleteId);
  if (!params?.exerciseId) return <TrainedExercises athlete={athlete} />;
  return <ExerciseProgress athlete={athlete} exerciseId={params.exerciseId} />;
}
