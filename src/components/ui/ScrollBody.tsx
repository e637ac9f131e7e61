import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';

/** The scrolling content of a screen, inside the gutter. Long lists use List. */
export function ScrollBody({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...useScrollToFocusedInput()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xl * 1.5 },
});
