import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../contexts/ThemeContext';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.top, styles.bottom, styles.padded, style]} {...props} />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.top, styles.bottom]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface RowGroupItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a RowGroup. */
export function RowGroupItem({ index, itemCount, children }: RowGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.sides, index === 0 && styles.top, index === itemCount - 1 && styles.bottom]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  sides: {
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  padded: { paddingHorizontal: 14, paddingVertical: 14, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
