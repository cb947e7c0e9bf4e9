import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberInput, RowGroup, SwitchRow, type NumberInputProps } from '../ui';

const USUAL_WEEKS = 12;

/** For how many weeks an event repeats. One week is no repeat. */
export function RepeatInput(weeks: Pick<NumberInputProps, 'value' | 'onChange' | 'error'>): ReactNode {
  const { t } = useTranslation('events');
  const [repeats, setRepeats] = useState(false);

  function toggle(on: boolean): void {
    setRepeats(on);
    weeks.onChange(on ? USUAL_WEEKS : 1);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow icon="repeat" title={t('form.repeat')} value={repeats} onChange={toggle} />
      </RowGroup>
      {repeats && <NumberInput {...weeks} label={t('form.weeks')} />}
    </>
  );
}
