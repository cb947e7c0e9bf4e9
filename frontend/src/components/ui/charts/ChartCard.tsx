import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../Card';
import { Figures, type Figure } from '../Figures';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props extends PropsWithChildren {
  title: string;
  /** What the chart shows, in one sentence. */
  explanation?: string;
  figures?: readonly Figure[];
}

export function ChartCard({ title, explanation, figures, children }: Props): ReactNode {
  return (
    <Card>
      <Stack gap="xxs">
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {!!explanation && (
          <Text variant="small" ink="secondary">
            {explanation}
          </Text>
        )}
      </Stack>
      {children}
      {figures && <Figures figures={figures} />}
    </Card>
  );
}
