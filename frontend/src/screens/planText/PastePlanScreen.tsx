import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { isPlanTextTooLarge } from '@fifthset/domain/text';
import { describeFlag } from '../../components/planText/lineWords';
import { Button, Input, Screen, SubmitButton } from '../../components/ui';
import { usePaste } from '../../hooks/planText/usePaste';
import { usePastedPlan } from '../../hooks/planText/usePastedPlan';
import { useAppForm } from '../../hooks/useAppForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { PastePreview } from './PastePreview';

const schema = z.object({ text: z.string() });

export function PastePlanScreen(): ReactNode {
  const { t } = useTranslation('planText');
  const [checked, setChecked] = useState<string | null>(null);
  const [refused, setRefused] = useState(false);

  const pasted = usePastedPlan(checked ?? '');
  const form = useAppForm(schema, { text: '' }, pasted.open);
  const { value: text, onChange: setText } = useController({ control: form.control, name: 'text' }).field;
  useDiscardGuard(form);

  // Too much text never reaches the field, where laying it out would freeze a phone.
  function offer(offered: string): boolean {
    const fits = !isPlanTextTooLarge(offered);
    setRefused(!fits);
    if (fits) setText(offered);
    return fits;
  }

  function check(next: string): void {
    setText(next);
    setChecked(next);
  }
  const paste = usePaste((copied) => offer(copied) && check(copied));

  if (checked !== null) {
    return (
      <Screen
        title={t('title')}
        scroll={false}
        actions={
          <Button
            variant="secondary"
            size="small"
            icon="create-outline"
            label={t('editText')}
            onPress={() => setChecked(null)}
          />
        }
        footer={
          <SubmitButton form={form} size="large" label={t('open')} disabled={pasted.plan.content.items.length === 0} />
        }
      >
        <PastePreview {...pasted} text={checked} onChange={check} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      footer={<Button size="large" label={t('check')} disabled={!text.trim()} onPress={() => check(text)} />}
    >
      {!text && <Button variant="secondary" icon="clipboard-outline" label={t('paste')} onPress={paste.run} />}
      <Input
        multiline
        scrollEnabled
        autoCorrect={false}
        label={t('text')}
        hint={t('hint')}
        error={refused ? describeFlag({ reason: 'tooLarge', quote: '' }) : undefined}
        placeholder={t('example')}
        value={text}
        onChange={offer}
        style={styles.text}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { height: 260 } });
