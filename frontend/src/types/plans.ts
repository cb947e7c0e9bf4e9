import type { StoreApi } from 'zustand/vanilla';
import type { PlanDraft } from '@fifthset/domain';

export interface KeptDraft {
  /** Chosen when the builder opens, so that saving twice can't make two plans. */
  planId: string;
  /** False when the draft changes a plan that was saved before. */
  isNew: boolean;
  draft: PlanDraft;
}

export interface BuilderState {
  draft: PlanDraft;
  /** The index of the day on show. */
  dayIndex: number;
  /** Whether the device holds changes that the plan does not. */
  unsaved: boolean;
  /** True once saving was refused. From then on, what stands in its way is shown as the coach types. */
  refused: boolean;
}

/** An open builder. Each part of the screen listens to its own part of it, so that a keystroke redraws little. */
export type BuilderStore = StoreApi<BuilderState>;
