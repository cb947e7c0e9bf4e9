import type { LabelledProps } from './Labelled';

export interface DateInputProps extends LabelledProps {
  /** A date is `YYYY-MM-DD` and a time `HH:mm`. */
  mode?: 'date' | 'time';
  value: string | null | undefined;
  /** Null when a browser's field is cleared or half filled in. */
  onChange: (value: string | null) => void;
  /** The first and last day that can be chosen. */
  min?: string;
  max?: string;
}
