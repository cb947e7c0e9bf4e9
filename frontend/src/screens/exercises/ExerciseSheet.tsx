import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CATEGORIES, MEASURES, type ExerciseDetails, type LibraryExercise } from '@fifthset/domain';
import { Chips, Field, Input, NumberInput, SwitchRow } from '../../components/ui';
import { useExerciseForm } from '../../hooks/exercises/useExerciseForm';
import { FormSheet } from '../FormSheet';

interface Props extends PropsWithChildren {
  /** One of the user's own to change, or the start of a new one. */
  exercise: ExerciseDetails | LibraryExercise;
  onSaved?: (exercise: LibraryExercise) => void;
  onClose: () => void;
}

export function ExerciseSheet({ exercise, onSaved, onClose, children }: Props): ReactNode {
  const { t } = useTranslation(['exercises', 'training']);
  const form = useExerciseForm(exercise, (saved) => {
    onClose();
    onSaved?.(saved);
  });
  const [category, measure] = useWatch({ control: form.control, name: ['category', 'measure'] });

  const isNew = !('id' in exercise);
  // Logged sets would lose their meaning under another measure.
  const measures = (isNew ? MEASURES : [measure]).map((value) => ({ value, label: t(`measures.${value}`) }));
  const categories = CATEGORIES.map((value) => ({ value, label: t(`training:categories.${value}`) }));

  return (
    <FormSheet title={t(isNew ? 'form.new' : 'form.edit')} onClose={onClose} form={form} submitLabel={t('form.save')}>
      <Field form={form} name="name" as={Input} label={t('form.name')} />
      <Field form={form} name="category" as={Chips} label={t('form.category')} options={categories} />
      <Field
        form={form}
        name="measure"
        as={Chips}
        label={t('form.measure')}
        hint={t('form.measureHint')}
        options={measures}
      />
      <Field form={form} name="perSide" as={SwitchRow} title={t('form.perSide')} detail={t('form.perSideHint')} />
      {measure === 'time' && (
        <Field form={form} name="lowerIsBetter" as={SwitchRow} title={t('form.race')} detail={t('form.raceHint')} />
      )}
      {category === 'jump' && <Field form={form} name="jumpsPerRep" as={NumberInput} label={t('form.jumps')} />}
      {measure === 'weightReps' && (
        <Field form={form} name="stepKg" as={NumberInput} decimal label={t('form.step')} hint={t('form.stepHint')} />
      )}
      <Field form={form} name="cue" as={Input} label={t('form.cue')} />
      {children}
    </FormSheet>
  );
}
