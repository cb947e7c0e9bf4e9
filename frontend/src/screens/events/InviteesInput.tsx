import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { toggled } from '@fifthset/domain';
import { Avatar, Button, CheckRow, EmptyState, ListRow, QueryView, RowGroup, Sheet } from '../../components/ui';
import { useAccess } from '../../context/user';
import { useTeamAthletes } from '../../hooks/events/useRoster';

interface Props {
  value: string[];
  onChange: (athleteIds: string[]) => void;
  error?: string;
}

/** Picks single athletes from all the teams that the user coaches. */
export function InviteesInput({ value, onChange, error }: Props): ReactNode {
  const { t } = useTranslation(['events', 'common']);
  const athletes = useTeamAthletes(useAccess().coachTeamIds);
  const [open, setOpen] = useState(false);
  const names = athletes.data?.filter(({ id }) => value.includes(id)).map(({ name }) => name);
  const close = (): void => setOpen(false);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="person-add-outline"
          title={t('form.athletes')}
          detail={error ?? (names?.join(', ') || t('form.athletesHint'))}
          destructive={!!error}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {open && (
        <Sheet
          tall
          title={t('form.athletes')}
          onClose={close}
          footer={<Button label={t('common:done')} onPress={close} />}
        >
          <QueryView query={athletes}>
            {(all) => (
              <FlatList
                data={all}
                ListEmptyComponent={<EmptyState icon="people-outline" {...t('noAthletes', { returnObjects: true })} />}
                renderItem={({ item: { id, name } }) => (
                  <CheckRow
                    leading={<Avatar name={name} />}
                    title={name}
                    value={value.includes(id)}
                    onChange={() => onChange(toggled(value, id))}
                  />
                )}
              />
            )}
          </QueryView>
        </Sheet>
      )}
    </>
  );
}
