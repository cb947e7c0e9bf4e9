import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { subgroupSchema, type Membership, type Team } from '@fifthset/domain';
import { MemberChecklist } from '../../components/teams/MemberChecklist';
import { Field, Input, QueryView } from '../../components/ui';
import { useServices } from '../../context/services';
import { useMembers } from '../../hooks/teams/useMembers';
import { useAppForm } from '../../hooks/useAppForm';
import { useRequestId } from '../../hooks/useRequestId';
import { FormSheet } from '../FormSheet';

interface Props {
  /** A subgroup to edit, or the team to create one in. */
  team: Team;
  members?: readonly Membership[];
  onClose: () => void;
}

export function SubgroupSheet({ team, members = [], onClose }: Props): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const { call } = useServices();
  const requestId = useRequestId();
  const squad = useMembers([team.parentTeamId ?? team.id]);
  const isNew = team.parentTeamId === null;

  const defaults = { name: isNew ? '' : team.name, userIds: members.map(({ userId }) => userId) };
  const form = useAppForm(subgroupSchema, defaults, async (values) => {
    const subgroup = { ...values, teamId: team.id };
    await (isNew ? call('createSubgroup', { ...subgroup, requestId }) : call('editSubgroup', subgroup));
    onClose();
  });

  return (
    <FormSheet
      tall
      title={t(isNew ? 'subgroups.new' : 'subgroups.edit')}
      onClose={onClose}
      form={form}
      submitLabel={t(isNew ? 'subgroups.create' : 'common:save')}
    >
      <Field form={form} name="name" as={Input} label={t('subgroups.name')} autoCapitalize="words" />
      <QueryView query={squad} skeleton={[48, 48, 48]} compact>
        {(all) => (
          <Field
            form={form}
            name="userIds"
            as={MemberChecklist}
            members={all.filter(({ role }) => role === 'athlete')}
          />
        )}
      </QueryView>
    </FormSheet>
  );
}
