import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CLASSIC_TABATA,
  namedTabataSchema,
  tabataTimingSchema,
  tabataTotalSec,
  type NamedTabata,
  type TabataTemplate,
} from '@fifthset/domain';
import { Field, Figures, Input, NumberInput, PendingScreen, Row, Screen, SubmitButton } from '../../components/ui';
import { mapLoadable } from '../../hooks/loadables';
import { useTabataTemplateActions, useTabataTemplates } from '../../hooks/tabata/useTabataTemplates';
import { useAppForm } from '../../hooks/useAppForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { AppForm } from '../../types/form';
import type { ScreenProps } from '../../types/routes';
import { formatClock } from '../../utils/numbers';

const FIELD_ROWS = [
  ['workSec', 'restSec'],
  ['rounds', 'sets'],
  ['prepSec', 'setRestSec'],
] as const;

function Total({ form }: { form: AppForm<NamedTabata> }): ReactNode {
  const { t } = useTranslation('tabata');
  const { data: timing } = tabataTimingSchema.safeParse(useWatch({ control: form.control }));

  return (
    <Figures
      figures={[{ value: timing ? formatClock(tabataTotalSec(timing)) : t('editor.noTotal'), caption: t('total') }]}
    />
  );
}

function Editor({ template }: { template?: TabataTemplate }): ReactNode {
  const { t } = useTranslation('tabata');
  const navigation = useAppNavigation();
  const { save } = useTabataTemplateActions();

  const form = useAppForm(namedTabataSchema, template ?? { ...CLASSIC_TABATA, name: '' }, async (details) => {
    await save(details, template?.id);
    navigation.popTo('Tabata');
  });
  useDiscardGuard(form);

  return (
    <Screen
      title={t(template ? 'editor.edit' : 'editor.new')}
      footer={<SubmitButton form={form} size="large" label={t('editor.save')} />}
    >
      <Field form={form} name="name" as={Input} label={t('editor.name')} placeholder={t('editor.nameExample')} />
      {FIELD_ROWS.map((names) => (
        <Row key={names[0]} gap="md" top>
          {names.map((name) => (
            <Field key={name} form={form} name={name} as={NumberInput} label={t(`editor.fields.${name}`)} grow />
          ))}
        </Row>
      ))}
      <Total form={form} />
    </Screen>
  );
}

export function TabataEditorScreen({ route }: ScreenProps<'TabataEditor'>): ReactNode {
  const { t } = useTranslation('tabata');
  const templateId = route.params?.templateId;
  const template = mapLoadable(useTabataTemplates(), (all) => all.find(({ id }) => id === templateId) ?? null);
  if (!templateId || template.data) return <Editor template={template.data ?? undefined} />;

  return <PendingScreen title={t('editor.edit')} query={template} />;
}
