import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { sum } from '@fifthset/domain';
import { IconButton, IconTile, ListRow, RowGroup, Section } from '../../components/ui';
import { useWorkspace } from '../../context/workspace';
import { useKeptDrafts } from '../../hooks/plans/useKeptDrafts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinFacts } from '../../utils/text';

export function DraftsSection(): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const { drafts } = useStore(useWorkspace().stores.planDrafts);
  const { discard } = useKeptDrafts();
  if (drafts.length === 0) return null;

  return (
    <Section title={t('drafts.title')}>
      <RowGroup>
        {drafts.map(({ planId, isNew, draft }) => {
          const name = draft.name.trim() || t('drafts.untitled');
          const count = sum(draft.days.map(({ items }) => items.length));
          return (
            <ListRow
              key={planId}
              leading={<IconTile name="create-outline" tone="caution" />}
              title={name}
              detail={isNew ? joinFacts(t('drafts.unsaved'), t('count.exercises', { count })) : t('drafts.changes')}
              control={
                <IconButton
                  icon="trash-outline"
                  ink="secondary"
                  label={t('drafts.discardNamed', { name })}
                  onPress={() => discard(planId)}
                />
              }
              onPress={() => navigation.navigate('PlanBuilder', { planId })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
