import type { PropsWithChildren, ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

export interface LabelledProps {
  label: string;
  /** Where a column heading or the context already shows it. Screen readers still hear it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Takes an equal share of a row. */
  grow?: boolean;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  grow,
  children,
}: LabelledProps & PropsWithChildren): ReactNode {
  return (
    <Stack gap="xs" grow={grow}>
      {!hideLabel && (
        <Text variant="smallStrong" ink="secondary">
          {label}
        </Text>
      )}
      {children}
      {!!(error ?? hint) && (
        <Text role={error ? 'alert' : undefined} variant="small" ink={error ? 'danger' : 'secondary'}>
          {error ?? hint}
        </Text>
      )}
    </Stack>
  );
}
