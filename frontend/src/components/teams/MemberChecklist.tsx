import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { toggled, type Membership } from '@fifthset/domain';
import { Avatar, CheckRow, Stack, Text } from '../ui';

interface Props {
  members: readonly Membership[];
  value: string[];
  onChange: (userIds: string[]) => void;
}

export function MemberChecklist({ members, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('teams');

  return (
    <Stack gap="xs" grow>
      <Text variant="smallStrong" ink="secondary">
        {t('subgroups.chosen', { count: value.length })}
      </Text>
      <FlatList
        data={members}
        extraData={value}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={<Text ink="secondary">{t('subgroups.noAthletes')}</Text>}
        renderItem={({ item: { userId, userName } }) => (
          <CheckRow
            leading={<Avatar name={userName} />}
            title={userName}
            value={value.includes(userId)}
            onChange={() => onChange(toggled(value, userId))}
          />
        )}
      />
    </Stack>
  );
}
