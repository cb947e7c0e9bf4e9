import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import type { z } from 'zod';
import { IconButton, Input, Notice, Row } from '../../components/ui';
import { corners, sizes } from '../../constants/theme';
import { useAppForm } from '../../hooks/useAppForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

interface Props {
  label: string;
  schema: z.ZodType<{ text: string }, { text: string }>;
  /** If it throws, the text stays and the reason is shown. */
  onSend: (text: string) => unknown;
  leading?: ReactNode;
  /** Takes the send button's place while nothing is typed. */
  idleAction?: ReactNode;
  /** Takes the field's place. */
  cover?: ReactNode;
}

/** The line at the foot of a screen in which a message or a comment is written. */
export function TextComposer({ label, schema, onSend, leading, idleAction, cover }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const sentText = useRef('');
  const form = useAppForm(schema, { text: '' }, ({ text }) => {
    sentText.current = text;
    return onSend(text);
  });
  const { field, fieldState, formState } = useController({ control: form.control, name: 'text' });
  useDiscardGuard(form);

  const { getValues, reset, setValue } = form;
  const sent = form.formState.isSubmitSuccessful;
  useLayoutEffect(() => {
    if (!sent) return;
    const typedSince = getValues('text').replace(sentText.current, '').trimStart();
    reset();
    setValue('text', typedSince, { shouldDirty: true });
  }, [sent, getValues, reset, setValue]);

  const blank = field.value.trim() === '';
  const problem = formState.errors.root?.message ?? (!blank && fieldState.error?.message);

  return (
    <>
      {!!problem && <Notice tone="danger" text={problem} />}
      <Row style={styles.row}>
        {cover ?? (
          <>
            {leading}
            <Input
              grow
              multiline
              scrollEnabled
              hideLabel
              label={label}
              placeholder={label}
              value={field.value}
              onChange={field.onChange}
              style={styles.field}
            />
          </>
        )}
        {(blank && idleAction) || (
          <IconButton
            variant="filled"
            icon="arrow-up"
            label={t('message.send')}
            disabled={blank || formState.isSubmitting}
            onPress={form.submit}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  field: {
    minHeight: sizes.touch,
    maxHeight: 3 * sizes.touch,
    paddingVertical: 10,
    lineHeight: 21,
    borderRadius: corners.sheet,
    // A phone's field grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
