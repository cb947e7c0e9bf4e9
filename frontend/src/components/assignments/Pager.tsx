import type { ReactNode } from 'react';
import { IconButton, Row, Stack, Text } from '../ui';

interface Turn {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface Props {
  title: string;
  detail?: string;
  previous: Turn;
  next: Turn;
}

export function Pager({ title, detail, previous, next }: Props): ReactNode {
  return (
    <Row>
      <IconButton {...previous} icon="chevron-back" variant="raised" />
      <Stack gap="none" grow aria-live="polite">
        <Text variant="strong" center>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" ink="secondary" center>
            {detail}
          </Text>
        )}
      </Stack>
      <IconButton {...next} icon="chevron-forward" variant="raised" />
    </Row>
  );
}
