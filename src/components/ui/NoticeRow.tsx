import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from '../../constants/icon';
import { radii, spacing, type Tone, tones } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useSpokenMessage } from '../../hooks/useSpokenMessage';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  icon: IconComponent;
  tone: Tone;
  /** For a notice that appears in response to input. */
  isAnnounced?: boolean;
  isExpanded?: boolean;
  onPress?: () => void;
}

/** A tinted row with an icon and a message. With `onPress` it is a button. */
export function NoticeRow({
  message,
  icon: Icon,
  tone,
  isAnnounced,
  isExpanded,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  useSpokenMessage(isAnnounced ? message : undefined);
  const Chevron = isExpanded ? ChevronDown : ChevronRight;
  const content = (
    <Row style={[styles.row, { backgroundColor: colors[background] }]}>
      <Icon size={20} color={colors[foreground]} />
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
      {onPress && <Chevron size={20} color={colors[foreground]} />}
    </Row>
  );
  return onPress ? (
    <Touchable label={message} aria-expanded={isExpanded} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.md, borderRadius: radii.card },
  message: { flex: 1 },
});
