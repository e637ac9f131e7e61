import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

export type ListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A virtualized list inside the gutter, with pull to refresh. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  return (
    <FlashList
      refreshControl={usePullToRefresh()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

/** The ItemSeparatorComponent of a list of cards. */
export function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, paddingBottom: spacing.xl * 1.5 },
  header: { paddingBottom: spacing.md },
  gap: { height: spacing.md },
});
