import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { List, type ListProps } from './List';

type Props<Item> = ListProps<Item> & {
  query: Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'>;
};

/** Loads the next page near the end. The button remains for when that load fails. */
export function PagedList<Item>({ query, ...listProps }: Props<Item>): ReactElement {
  const { t } = useTranslation();

  function loadNextPage(): void {
    if (query.hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <List
      onEndReached={loadNextPage}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label={t('common.showMore')}
            variant="link"
            isLoading={query.isFetchingNextPage}
            onPress={loadNextPage}
          />
        ) : null
      }
      {...listProps}
    />
  );
}
