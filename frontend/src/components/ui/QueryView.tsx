import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal, Refusal } from '@fifthset/domain';
import type { Loadable } from '../../types/loadable';
import { describeError } from '../../utils/errors';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

interface Props<T> {
  query: Loadable<T>;
  children: (data: T) => ReactNode;
  /** The heights of the blocks shown while it loads. */
  skeleton?: readonly number[];
  /** A failure takes one line, for a part of a screen. */
  compact?: boolean;
}

/** The loading, offline and failed states of a read, so that a screen draws only the loaded one. */
export function QueryView<T>({ query: { data, error, retry }, children, skeleton, compact }: Props<T>): ReactNode {
  const { t } = useTranslation();
  if (data !== undefined) return children(data);
  if (!error) return <Skeleton heights={skeleton} />;

  const offline = isRefusal(error, 'noConnection');
  const icon = offline ? 'cloud-offline-outline' : 'alert-circle-outline';
  const text = offline ? t('failure.offlineHelp') : describeError(error);
  const action = offline || isRefusal(error, 'notFound') ? undefined : { label: t('retry'), onPress: retry };

  if (compact) return <Notice tone={offline ? 'neutral' : 'danger'} icon={icon} text={text} action={action} />;
  return <EmptyState icon={icon} title={t(offline ? 'failure.offline' : 'failure.load')} text={text} action={action} />;
}

const NOT_FOUND = new Refusal('notFound');

/** A `QueryView` for one record, which says so when the record does not exist. */
export function RecordView<T>({ query, ...props }: Omit<Props<T>, 'query'> & { query: Loadable<T | null> }): ReactNode {
  const { data, error, retry } = query;
  return <QueryView {...props} query={{ data: data ?? undefined, error: data === null ? NOT_FOUND : error, retry }} />;
}
