import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from '../../constants/icon';
import { spacing } from '../../constants/theme';
import { useSpokenMessage } from '../../hooks/useSpokenMessage';
import { useFontScale } from '../../hooks/useFontScale';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

/** Above this text scale, a small phone needs the icon's space for the text and the action. */
const MAX_ICON_FONT_SCALE = 1.5;

interface Props {
  icon: IconComponent;
  title: string;
  message: string;
  action?: ButtonProps;
  /** For a failure or a result, which a screen reader must speak when it appears. */
  isAnnounced?: boolean;
}

export function EmptyState({ icon, title, message, action, isAnnounced }: Props): ReactElement {
  const fontScale = useFontScale();
  useSpokenMessage(isAnnounced ? `${title}. ${message}` : undefined);
  return (
    <Column gap="sm" style={styles.container}>
      {fontScale <= MAX_ICON_FONT_SCALE && <IconTile icon={icon} shape="circle" />}
      <Text role="heading" variant="section" align="center" style={styles.spaced}>
        {title}
      </Text>
      <Text variant="excerpt" color="textMuted" align="center">
        {message}
      </Text>
      {action && <Button variant="tinted" style={styles.spaced} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  spaced: { marginTop: spacing.xs },
});
