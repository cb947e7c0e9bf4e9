import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Membership } from '@fifthset/domain';
import { joinFacts } from '../../utils/text';
import { Avatar, Badge, ListRow, RowGroup } from '../ui';

interface Props {
  member: Membership;
  isSelf: boolean;
  onPress?: () => void;
}

export function MemberCard({ member: { userName, role, status, approverName }, isSelf, onPress }: Props): ReactNode {
  const { t } = useTranslation('teams');
  const pending = status === 'pending_guardian';
  const approval = approverName && t('members.approvedBy', { name: approverName });

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={userName} />}
        title={userName}
        detail={pending ? t('members.waiting') : joinFacts(t(`roles.${role}`), isSelf && t('members.you'), approval)}
        trailing={pending && <Badge tone="caution" label={t('members.pending')} />}
        chevron={!pending}
        onPress={onPress}
      />
    </RowGroup>
  );
}
