import type { PropsWithChildren, ReactNode } from 'react';
import { Card, IconTile, Row, Stack, Text, type IconName } from '../ui';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
}

/** One step that is waiting for someone: what it is, why, and under that its buttons. */
export function PromptCard({ icon, title, text, children }: Props): ReactNode {
  return (
    <Card>
      <Row gap="md" top>
        <IconTile name={icon} />
        <Stack gap="xxs" grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small" ink="secondary">
            {text}
          </Text>
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
