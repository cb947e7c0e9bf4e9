import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaxEntry } from '../../types/assignments';
import { formatNumber } from '../../utils/numbers';
import { formatKg } from '../../utils/sets';
import { joinFacts } from '../../utils/text';
import { Icon, Row, Text } from '../ui';
import { GridCell } from './Grid';

export function MaxCell({ entry, onPress }: { entry: MaxEntry; onPress: () => void }): ReactNode {
  const { t } = useTranslation('assignments');
  const { athlete, lift, max, suggestion } = entry;
  const value = joinFacts(
    max ? formatKg(max.kg) : t('maxes.none'),
    suggestion && t('maxes.suggested', { weight: formatKg(suggestion.kg) }),
  );

  return (
    <GridCell
      label={t('maxes.cell', { name: athlete.name, lift: lift.name, value })}
      tone={suggestion ? 'good' : 'neutral'}
      onPress={onPress}
    >
      {max ? <Text variant="strong">{formatNumber(max.kg)}</Text> : <Icon name="add" size={18} />}
      {suggestion && (
        <Row gap="xxs">
          <Icon name="arrow-up" size={12} ink="good" />
          <Text variant="caption" ink="good">
            {formatNumber(suggestion.kg)}
          </Text>
        </Row>
      )}
    </GridCell>
  );
}
