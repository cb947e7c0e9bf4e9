import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Team } from '@fifthset/domain';
import { Chips } from '../ui';

interface Props {
  teams: readonly Team[] | undefined;
  /** Undefined is the choice that is no team. */
  value: string | undefined;
  onChange: (teamId: string | undefined) => void;
  /** The label of that choice, where there is one. */
  other?: string;
}

/** Chooses the team that a screen shows. Nothing when there is no choice to make. */
export function TeamChips({ teams = [], other, ...choice }: Props): ReactNode {
  const { t } = useTranslation('teams');
  const options = [
    ...(other ? [{ value: undefined, label: other }] : []),
    ...teams.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return options.length > 1 && <Chips filter label={t('filter')} options={options} {...choice} />;
}
