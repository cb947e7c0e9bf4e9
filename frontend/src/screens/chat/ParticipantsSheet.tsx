import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { compareNames, unique, type Conversation } from '@fifthset/domain';
import { Avatar, Button, Icon, ListRow, Notice, Sheet } from '../../components/ui';
import { useSignedInUser } from '../../context/user';
import { useLeaveGroup } from '../../hooks/chat/useLeaveGroup';
import { nameIn, namesIn } from '../../utils/chat';
import { joinFacts } from '../../utils/text';

interface Props {
  conversation: Conversation;
  onClose: () => void;
}

export function ParticipantsSheet({ conversation, onClose }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const user = useSignedInUser();
  const leave = useLeaveGroup(conversation.id);
  const { type, memberIds, guardianIds, wardIds } = conversation;

  const byName = (ids: string[]): string[] =>
    [...ids].sort((a, b) => compareNames(nameIn(conversation, a), nameIn(conversation, b)));

  function renderPerson({ item: id }: { item: string }): ReactElement {
    const name = nameIn(conversation, id);
    const wards = wardIds[id];

    return (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        detail={joinFacts(
          id === user.id && t('you'),
          wards && t('participants.guardianOf', { names: namesIn(conversation, wards) }),
        )}
        trailing={wards && <Icon name="shield-checkmark" ink="info" />}
      />
    );
  }

  return (
    <Sheet
      tall
      title={t('participants.title')}
      onClose={onClose}
      footer={
        type === 'group' &&
        memberIds.includes(user.id) && (
          <Button variant="quietDanger" label={t('participants.leave')} busy={leave.busy} onPress={leave.run} />
        )
      }
    >
      {guardianIds.length > 0 && <Notice tone="info" icon="shield-checkmark-outline" text={t('participants.why')} />}
      <FlatList
        tabIndex={0}
        data={unique([...byName(memberIds), ...byName(guardianIds)])}
        keyExtractor={(id) => id}
        renderItem={renderPerson}
      />
    </Sheet>
  );
}
