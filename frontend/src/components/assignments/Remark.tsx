import type { ReactNode } from 'react';
import { Button, Icon, Row, Text, type ButtonProps, type IconName } from '../ui';

interface Props {
  icon: IconName;
  text: string;
  action?: Pick<ButtonProps, 'label' | 'spokenLabel' | 'onPress'>;
}

/** A small line that asks for attention. */
export function Remark({ icon, text, action }: Props): ReactNode {
  return (
    <Row>
      <Row top grow>
        <Icon name={icon} size={16} ink="caution" />
        <Text variant="small" ink="caution" grow>
          {text}
        </Text>
      </Row>
      {action && <Button {...action} variant="secondary" size="small" />}
    </Row>
  );
}
