import type { Category, LibraryExercise } from '@fifthset/domain';

export interface ExerciseFilter {
  text: string;
  /** Null is every category. */
  category: Category | null;
}

export interface ExerciseGroup {
  key: Category | 'recent' | 'own' | 'found' | 'archived';
  data: readonly LibraryExercise[];
}
