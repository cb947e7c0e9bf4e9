import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PastedLine } from '@fifthset/domain/text';
import { describeFlag } from '../../components/planText/lineWords';
import { Button, Input, Sheet } from '../../components/ui';
import { useAskToDiscard } from '../../hooks/useAskToDiscard';

interface Props {
  line: PastedLine;
  onSave: (text: string) => void;
  onClose: () => void;
}

export function LineSheet({ line, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation(['planText', 'common']);
  const askToDiscard = useAskToDiscard();
  const [text, setText] = useState(line.text);

  function save(): void {
    onSave(text);
    onClose();
  }

  return (
    <Sheet
      title={t('line.name', { line: line.line })}
      onClose={() => askToDiscard(text !== line.text, onClose)}
      footer={<Button label={t('common:done')} onPress={save} />}
    >
      <Input
        multiline
        autoFocus
        autoCorrect={false}
        label={t('line.text')}
        hint={line.flag ? describeFlag(line.flag) : undefined}
        value={text}
        onChange={setText}
      />
    </Sheet>
  );
}
