import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RowKey, SetValues } from '@fifthset/domain';
import { colors, corners, spacing, tones } from '../../constants/theme';
import type { SetRowActions } from '../../types/workouts';
import { formatSet } from '../../utils/sets';
import { Text, Touchable } from '../ui';
import { setColumns } from './setColumns';
import { unlayered } from './unlayered';

interface Props extends RowKey {
  setName: string;
  number: number | null;
  /** The same set last time. Null when there was none, and undefined where the column is not shown. */
  last: SetValues | null | undefined;
  actions: SetRowActions;
}

/** A set's number, which opens its menu, and last time's result, which a tap copies in. */
export const SetRowLead = memo(function SetRowLead({ setName, number, last, actions, ...key }: Props): ReactNode {
  const { t } = useTranslation('workouts');

  return (
    <>
      <Touchable
        aria-label={t('item.options', { name: setName })}
        haptic="light"
        onPress={() => actions.openMenu(key)}
        style={[unlayered, setColumns.edge, styles.centred]}
      >
        <View style={[unlayered, styles.number, number === null && styles.warmUp]}>
          <Text variant="smallStrong" ink={number === null ? 'caution' : 'main'} center style={unlayered}>
            {number ?? t('set.warmUpMark')}
          </Text>
        </View>
      </Touchable>
      {last === null && (
        <Text aria-hidden ink="secondary" center style={[unlayered, setColumns.last]}>
          {t('set.none')}
        </Text>
      )}
      {last && (
        <Touchable
          aria-label={t('set.useLast', { set: setName, values: formatSet(last) })}
          haptic="light"
          onPress={() => actions.fill(key, last)}
          style={[unlayered, setColumns.last, styles.centred]}
        >
          <Text variant="small" ink="secondary" center style={unlayered}>
            {formatSet(last).replace('× ', '×\u00A0')}
          </Text>
        </Touchable>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  number: { minWidth: 28, padding: spacing.xs, borderRadius: corners.small, backgroundColor: colors.divider },
  warmUp: { backgroundColor: tones.caution.tint },
});
