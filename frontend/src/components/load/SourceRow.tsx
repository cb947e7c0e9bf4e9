import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isReplaced, type LoadSource } from '@fifthset/domain';
import { joinFacts } from '../../utils/text';
import { IconTile, ListRow, Stack, Text } from '../ui';
import { formatLoad } from './bands';

export const SOURCE_LOOKS = {
  workout: { name: 'barbell-outline', tone: 'accent' },
  event: { name: 'people-outline', tone: 'info' },
  activity: { name: 'bicycle-outline', tone: 'good' },
} as const;

/** One session or event of a day, and how its load comes about. */
export function SourceRow({ source, onPress }: { source: LoadSource; onPress?: () => void }): ReactNode {
  const { t } = useTranslation('load');
  const { kind, name, rpe, minutes, load, jumps, estimate } = source;
  const row = { title: name, leading: <IconTile {...SOURCE_LOOKS[kind]} />, chevron: false, onPress };
  if (isReplaced(source)) return <ListRow {...row} detail={t('day.replaced')} />;

  return (
    <ListRow
      {...row}
      detail={joinFacts(
        t(estimate ? 'day.planned' : 'day.rated', { rpe, minutes }),
        jumps > 0 && t('day.jumps', { count: jumps }),
      )}
      trailing={
        <Stack gap="none" style={styles.load}>
          <Text variant="strong">{formatLoad(load)}</Text>
          {estimate && (
            <Text variant="caption" ink="caution">
              {t('day.estimate')}
            </Text>
          )}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ load: { alignItems: 'flex-end' } });
