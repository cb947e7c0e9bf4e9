import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

interface Props<T> {
  items: readonly T[];
  size: number;
  children: (shown: T[]) => ReactNode;
}

/** A long list inside a scrolling screen, where a second scrolling list can't go. Each tap doubles what shows. */
export function InPages<T>({ items, size, children }: Props<T>): ReactNode {
  const { t } = useTranslation('assignments');
  const [shown, setShown] = useState(size);
  const more = Math.min(shown, items.length - shown);

  return (
    <>
      {children(items.slice(0, shown))}
      {more > 0 && (
        <Button variant="quiet" size="small" label={t('showMore', { more })} onPress={() => setShown(shown + more)} />
      )}
    </>
  );
}
