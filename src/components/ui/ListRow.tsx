import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../../constants/icon';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Chip, type ChipProps } from './Chip';
import { Row, TextColumn } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** What `leading` and `trailing` show, in words, for screen readers. */
  extraLabel?: string;
  /** False entries are skipped. */
  chips?: (ChipProps | false)[];
  icon?: IconComponent;
  leading?: ReactNode;
  /** A control is reachable here only in a row that has no `onPress`. */
  trailing?: ReactNode;
  /** Below this width of the texts, `chips` and `trailing` move under them. */
  minTextWidth?: number;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isSelected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  extraLabel,
  chips = [],
  icon: Icon,
  leading,
  trailing,
  minTextWidth = 110,
  onPress,
  hasChevron = Boolean(onPress),
  isDestructive,
  isSelected,
}: Props): ReactElement {
  const { colors } = useTheme();
  const shownChips = chips.filter(chip => chip !== false);
  const content = (
    <>
      {Icon && <Icon size={22} color={isDestructive ? colors.danger : colors.primary} />}
      {leading}
      <Row fill wrap style={styles.body}>
        <TextColumn minWidth={minTextWidth}>
          <Text variant="row" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="meta" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </TextColumn>
        {shownChips.map(chip => (
          <Chip key={chip.label} {...chip} />
        ))}
        {trailing}
      </Row>
      {hasChevron && <ChevronRight size={20} color={colors.textMuted} />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={[title, subtitle, extraLabel, ...shownChips.map(chip => chip.label)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress()}
      aria-selected={isSelected}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: 10,
  },
  body: { rowGap: spacing.xs },
});
