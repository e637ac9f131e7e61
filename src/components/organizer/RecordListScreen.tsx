import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { LocalSearch } from '../../hooks/organizer/useLocalSearch';
import type { RecordSearch } from '../../hooks/organizer/useRecordSearch';
import { Button, type ButtonProps } from '../ui/Button';
import { RowGroupItem } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Column } from '../ui/Layout';
import { List, type ListProps } from '../ui/List';
import { NoMatches } from '../ui/NoMatches';
import { PagedList } from '../ui/PagedList';
import { QueryView } from '../ui/QueryView';
import { Screen, StickyBar } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { Skeleton } from '../ui/Skeleton';
import { recordIcons, type RecordKind } from './recordKinds';

interface Props<Item> {
  kind: RecordKind;
  source: RecordSearch<Item> | LocalSearch<Item>;
  renderRow: (item: Item) => ReactElement;
  title?: string;
  /** Shown below the search field. */
  filters?: ReactNode;
  action?: ButtonProps;
  /** A faster way than `action` to fill an empty list. */
  emptyAction?: ButtonProps;
}

/** A searchable list of one kind of record. */
export function RecordListScreen<Item extends { id: string }>({
  kind,
  source,
  renderRow,
  title,
  filters,
  action,
  emptyAction,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const { search, setSearch, query } = source;

  function renderList(items: Item[]): ReactElement {
    const listProps: ListProps<Item> = {
      data: items,
      keyExtractor: item => item.id,
      renderItem: ({ item, index }) => (
        <RowGroupItem index={index} itemCount={items.length}>
          {renderRow(item)}
        </RowGroupItem>
      ),
      ListEmptyComponent: search ? (
        <NoMatches />
      ) : (
        <EmptyState
          icon={recordIcons[kind]}
          title={t(`records.${kind}.emptyTitle`)}
          message={t(`records.${kind}.emptyMessage`)}
          action={emptyAction}
        />
      ),
    };
    return 'fetchNextPage' in query ? (
      <PagedList query={query} {...listProps} />
    ) : (
      <List {...listProps} />
    );
  }

  return (
    <Screen
      header={<Header title={title ?? t(`records.${kind}.list`)} />}
      savedAt={query.dataUpdatedAt}
    >
      <Column gap="md" style={styles.controls}>
        <SearchField label={t(`records.${kind}.search`)} value={search} onChange={setSearch} />
        {filters}
      </Column>
      <QueryView query={query} skeleton={<Skeleton rowCount={8} />}>
        {renderList}
      </QueryView>
      {action && (
        <StickyBar>
          <Button icon={Plus} {...action} />
        </StickyBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { padding: spacing.lg, paddingBottom: spacing.xs },
});
