import { useDeferredValue, useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { field, fromPlanDraft, MAX_SETS_PER_WORKOUT } from '@fifthset/domain';
import { Button, Input, Notice, PendingScreen, Screen, useContentStyle } from '../../../components/ui';
import { useBuilder } from '../../../hooks/plans/useBuilder';
import { useDraftToOpen } from '../../../hooks/plans/useDraftToOpen';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { BuilderStore, KeptDraft } from '../../../types/plans';
import type { ScreenProps } from '../../../types/routes';
import { problemWith } from '../../../utils/errors';
import { numberedDay } from '../../../utils/plans';
import { DayHeader } from './DayHeader';
import { DayItems } from './DayItems';
import { PlanShape } from './PlanShape';

function NameInput({ store }: { store: BuilderStore }): ReactNode {
  const { t } = useTranslation('plans');
  const name = useStore(store, ({ draft }) => draft.name);
  const refused = useStore(store, (state) => state.refused);

  return (
    <Input
      label={t('builder.name')}
      placeholder={t('builder.nameExample')}
      value={name}
      error={refused ? problemWith(field.name, name) : undefined}
      onChange={(typed) => store.setState(({ draft }) => ({ draft: { ...draft, name: typed } }))}
    />
  );
}

function SaveProblem({ store }: { store: BuilderStore }): ReactNode {
  const { t } = useTranslation('plans');
  const draft = useDeferredValue(useStore(store, (state) => state.refused && state.draft));
  const result = useMemo(() => draft && fromPlanDraft(draft, numberedDay), [draft]);
  if (!result || !('reason' in result)) return null;

  return (
    <Notice tone="danger" text={t(`problems.${result.reason}`, { name: '', ...result, limit: MAX_SETS_PER_WORKOUT })} />
  );
}

function BuilderContent({ store }: { store: BuilderStore }): ReactNode {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const dayId = useStore(store, ({ draft, dayIndex }) => draft.days[dayIndex]?.id);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef, dayId]);

  return (
    <GestureHandlerRootView>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentStyle('md')}
      >
        <NameInput store={store} />
        <DayHeader store={store} />
        {dayId && <DayItems key={dayId} store={store} dayId={dayId} scrollRef={scrollRef} />}
        <PlanShape store={store} />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

function Builder({ start }: { start: KeptDraft }): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useAppNavigation();
  const { store, save, discard } = useBuilder(start);
  const unsaved = useStore(store, (state) => state.unsaved);

  const paste = start.isNew && (
    <Button
      variant="quiet"
      size="small"
      icon="clipboard-outline"
      label={t('builder.paste')}
      onPress={() => navigation.replace('PastePlan')}
    />
  );

  return (
    <Screen
      title={t(start.isNew ? 'builder.new' : 'actions.edit')}
      subtitle={unsaved && t('drafts.kept')}
      actions={
        unsaved ? <Button variant="quietDanger" size="small" label={t('drafts.discard')} onPress={discard} /> : paste
      }
      scroll={false}
      footer={
        <>
          <SaveProblem store={store} />
          <Button size="large" label={t('builder.save')} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <BuilderContent store={store} />
    </Screen>
  );
}

export function PlanBuilderScreen({ route }: ScreenProps<'PlanBuilder'>): ReactNode {
  const { t } = useTranslation('plans');
  const start = useDraftToOpen(route.params?.planId);
  if (start.data) return <Builder start={start.data} />;

  return <PendingScreen title={t('actions.edit')} query={start} />;
}
