import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { checkInAnswersSchema, WELLNESS_SCALES } from '@fifthset/domain';
import { Field, Input, Screen, SubmitButton } from '../../components/ui';
import { RatingSlider } from '../../components/wellness/RatingSlider';
import { useFeedback } from '../../context/feedback';
import { useAppForm } from '../../hooks/useAppForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useToday } from '../../hooks/useNow';
import { useSaveCheckIn, useTodaysCheckIn } from '../../hooks/wellness/useCheckIns';
import type { ScreenProps } from '../../types/routes';
import { formatDay } from '../../utils/dates';

export function CheckInScreen({ navigation }: ScreenProps<'CheckIn'>): ReactNode {
  const { t } = useTranslation('wellness');
  const { toast } = useFeedback();
  const today = useToday();
  const { data: saved } = useTodaysCheckIn();
  const save = useSaveCheckIn();

  const form = useAppForm(checkInAnswersSchema, { note: '' }, async (answers) => {
    await save(answers);
    toast(t('checkIn.saved'));
    navigation.goBack();
  });
  useDiscardGuard(form);

  // The form never waits for the server. A saved check-in fills what has not been touched by the time it arrives.
  const { reset } = form;
  useEffect(() => {
    if (saved) reset(checkInAnswersSchema.parse(saved), { keepDirtyValues: true });
  }, [saved, reset]);

  return (
    <Screen
      title={t('checkIn.title')}
      subtitle={formatDay(today, 'long')}
      footer={<SubmitButton form={form} size="large" label={t('checkIn.save')} />}
    >
      {WELLNESS_SCALES.map((scale) => (
        <Field
          key={scale}
          form={form}
          name={scale}
          as={RatingSlider}
          label={t(`scales.${scale}.name`)}
          low={t(`scales.${scale}.low`)}
          high={t(`scales.${scale}.high`)}
        />
      ))}
      <Field form={form} name="note" as={Input} multiline label={t('note')} hint={t('checkIn.noteHint')} />
    </Screen>
  );
}
