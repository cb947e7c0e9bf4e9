import type { ReactNode } from 'react';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface Turn {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface Props {
  title: string;
  /** The title heads what follows it on the screen. */
  heading?: boolean;
  detail?: string;
  previous: Turn;
  next: Turn;
}

export function Pager({ title, heading, detail, previous, next }: Props): ReactNode {
  return (
    <Row>
      <IconButton {...previous} icon="chevron-back" variant="raised" />
      <Stack gap="none" grow aria-live="polite">
        {heading ? (
          <Text role="heading" aria-level={2} variant="heading" center>
            {title}
          </Text>
        ) : (
          <Text variant="strong" center>
            {title}
          </Text>
        )}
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
