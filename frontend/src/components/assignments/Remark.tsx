import type { ReactNode } from 'react';
import { Icon, Row, Text, type IconName } from '../ui';

/** A small line that asks for attention. */
export function Remark({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row top>
      <Icon name={icon} size={16} ink="caution" />
      <Text variant="small" ink="caution" grow>
        {text}
      </Text>
    </Row>
  );
}
