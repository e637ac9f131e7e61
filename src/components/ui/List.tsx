import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';

export type ListProps<Item> = FlashListProps<Item> & { ref?: RefObject<FlashListRef<Item> | null> };

/** A virtualized list inside the gutter, with pull to refresh. Its tab scrolls it to the top. */
export function List<Item>({ ref, ...props }: ListProps<Item>): ReactElement {
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      refreshControl={usePullToRefresh()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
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
