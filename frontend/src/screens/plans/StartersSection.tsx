import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { starterPlan, STARTERS, type PlanContent } from '@fifthset/domain';
import { PlanPreview } from '../../components/plans/PlanPreview';
import { StarterCard } from '../../components/plans/StarterCard';
import { Button, Section, Sheet } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { usePlanActions } from '../../hooks/plans/usePlanActions';

export function StartersSection(): ReactNode {
  const { t } = useTranslation('plans');
  const { adopt } = usePlanActions();
  const [starters] = useState(() => STARTERS.map((starter) => ({ starter, plan: starterPlan(starter) })));
  const [shown, setShown] = useState<PlanContent | null>(null);

  function take(plan: PlanContent): void {
    setShown(null);
    adopt(plan);
  }

  return (
    <Section title={t('starters.title')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {starters.map(({ starter, plan }) => (
          <StarterCard key={starter} starter={starter} plan={plan} onPress={() => setShown(plan)} />
        ))}
      </ScrollView>
      {shown && (
        <Sheet
          title={shown.name}
          onClose={() => setShown(null)}
          footer={<Button size="large" label={t('starters.use')} onPress={() => take(shown)} />}
        >
          <PlanPreview plan={shown} />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
