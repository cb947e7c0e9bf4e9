import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { Loadable } from '../../types/loadable';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryView } from './QueryView';
import { useContentStyle } from './Screen';
import { Stack } from './Stack';

interface Props<T> {
  query: Loadable<readonly T[]> & { loadMore?: () => void };
  renderItem: (item: T, index: number) => ReactElement;
  empty: EmptyStateProps;
  /** Scroll with the list, and show in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: readonly number[];
}

/** A list of any length that fills a `Screen` with `scroll={false}`, and asks for more as its end comes near. */
export function QueryList<T extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  footer,
  skeleton,
}: Props<T>): ReactNode {
  return (
    <FlatList
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <Stack gap="lg">{header}</Stack> : null}
      ListFooterComponent={footer ? <Stack gap="lg">{footer}</Stack> : null}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => <EmptyState {...empty} />}
        </QueryView>
      }
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      windowSize={7}
      // On Android a row that the keyboard pushes out of sight would lose its focus, or its open sheet.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle('md')}
    />
  );
}
