import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/useFontScale';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  /** Pushes the children to both ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Column({ gap, fill, style, ...props }: ColumnProps): ReactElement {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 'sm', spread, wrap, style, ...props }: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

interface TextColumnProps extends ColumnProps {
  /** At the default text size. Below this width, the column's siblings move to the next line. */
  minWidth: number;
}

/** The text of a wrapping Row. It takes the space that its siblings leave. */
export function TextColumn({ minWidth, style, ...props }: TextColumnProps): ReactElement {
  const flexBasis = minWidth * useFontScale();
  return <Column style={[styles.textColumn, { flexBasis }, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  textColumn: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
