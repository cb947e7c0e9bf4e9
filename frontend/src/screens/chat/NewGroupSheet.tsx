import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { newGroupSchema, toggled, type Team } from '@fifthset/domain';
import { Avatar, CheckRow, Chips, Field, Input, Labelled, Notice, QueryView, Stack } from '../../components/ui';
import { useServices } from '../../context/services';
import { useSignedInUser } from '../../context/user';
import { useMembers } from '../../hooks/teams/useMembers';
import { useAppForm } from '../../hooks/useAppForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequestId } from '../../hooks/useRequestId';
import { FormSheet } from '../FormSheet';

export function NewGroupSheet({ teams, onClose }: { teams: readonly Team[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation('chat');
  const { call } = useServices();
  const navigation = useAppNavigation();
  const user = useSignedInUser();
  const requestId = useRequestId();

  const form = useAppForm(
    newGroupSchema,
    { requestId, teamId: teams[0]?.id, title: '', userIds: [] },
    async (group) => {
      const opened = await call('createGroupChat', group);
      onClose();
      navigation.replace('Conversation', opened);
    },
  );
  const { field: team } = useController({ control: form.control, name: 'teamId' });
  const { field: chosen, fieldState } = useController({ control: form.control, name: 'userIds' });
  const members = useMembers([team.value]);

  function chooseTeam(teamId: string): void {
    if (teamId !== team.value) chosen.onChange([]);
    team.onChange(teamId);
  }

  return (
    <FormSheet tall title={t('new.group')} onClose={onClose} form={form} submitLabel={t('new.create')}>
      <FlatList
        data={members.data?.filter(({ userId }) => userId !== user.id)}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <Stack gap="lg">
            <Field form={form} name="title" as={Input} label={t('new.groupName')} />
            {teams.length > 1 && (
              <Chips
                label={t('new.team')}
                options={teams.map(({ id, name }) => ({ value: id, label: name }))}
                value={team.value}
                onChange={chooseTeam}
              />
            )}
            <Labelled label={t('new.members')} hint={t('new.groupHint')} error={fieldState.error?.message} />
          </Stack>
        }
        ListEmptyComponent={
          <QueryView compact query={members} skeleton={[56, 56, 56]}>
            {() => <Notice text={t('new.nobodyHelp')} />}
          </QueryView>
        }
        renderItem={({ item: { userId, userName, role } }) => (
          <CheckRow
            leading={<Avatar name={userName} />}
            title={userName}
            detail={role === 'athlete' ? undefined : t('new.coach')}
            value={chosen.value.includes(userId)}
            onChange={() => chosen.onChange(toggled(chosen.value, userId))}
          />
        )}
      />
    </FormSheet>
  );
}
