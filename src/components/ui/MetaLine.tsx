import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from '../../constants/icon';
import { type ColorName, typography } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useFontScale } from '../../hooks/useFontScale';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconComponent;
  text: string;
  color?: ColorName;
}

export function MetaLine({ icon: Icon, text, color = 'textMuted' }: Props): ReactElement {
  const { colors } = useTheme();
  const lineHeight = typography.meta.lineHeight * useFontScale();
  return (
    <Row style={styles.line}>
      <Row style={{ height: lineHeight }}>
        <Icon size={16} color={colors[color]} />
      </Row>
      <Text variant="meta" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6, alignItems: 'flex-start' },
  text: { flex: 1 },
});
