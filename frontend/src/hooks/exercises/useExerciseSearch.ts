import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import {
  CATEGORIES,
  findByName,
  groupBy,
  isBuiltIn,
  searchExercises,
  unique,
  type LibraryExercise,
} from '@fifthset/domain';
import { useWorkspace } from '../../context/workspace';
import type { ExerciseFilter, ExerciseGroup } from '../../types/exercises';
import { useExercises } from './useExercises';

const RECENT_COUNT = 8;

function inGroups(exercises: readonly LibraryExercise[], recentIds: readonly string[]): ExerciseGroup[] {
  const recent = recentIds.flatMap((recentId) => exercises.find(({ id }) => id === recentId) ?? []);
  const others = groupBy(
    exercises.filter((exercise) => !recent.includes(exercise)),
    ({ id, category }) => (isBuiltIn(id) ? category : 'own'),
  );
  return [
    { key: 'recent', data: recent },
    ...(['own', ...CATEGORIES] as const).map((key) => ({ key, data: others.get(key) ?? [] })),
  ];
}

interface ExerciseSearch {
  filter: ExerciseFilter;
  setFilter: (filter: ExerciseFilter) => void;
  /** Each exercise once: the recent ones, then the user's own, then the rest by category. */
  groups: ExerciseGroup[];
  /** The search text, when no exercise has that name yet. */
  newName: string | null;
}

export function useExerciseSearch(): ExerciseSearch {
  const exercises = useExercises();
  const { exerciseIds } = useStore(useWorkspace().stores.recentExercises);
  const [filter, setFilter] = useState<ExerciseFilter>({ text: '', category: null });

  return useMemo(() => {
    const text = filter.text.trim();
    const inCategory = exercises.filter(({ category }) => category === (filter.category ?? category));
    const all = inGroups(inCategory, exerciseIds);
    if (!text) return { filter, setFilter, groups: all, newName: null };

    const ordered = all.flatMap(({ data }) => data);
    const groups: ExerciseGroup[] = [{ key: 'found', data: searchExercises(ordered, text) }];
    return { filter, setFilter, groups, newName: findByName(exercises, text) ? null : text };
  }, [exercises, exerciseIds, filter]);
}

/** Puts exercises at the top of the recent ones. */
export function useRememberExercises(): (exercises: readonly LibraryExercise[]) => void {
  const store = useWorkspace().stores.recentExercises;

  return (exercises) =>
    store.setState(({ exerciseIds }) => ({
      exerciseIds: unique([...exercises.map(({ id }) => id), ...exerciseIds]).slice(0, RECENT_COUNT),
    }));
}
