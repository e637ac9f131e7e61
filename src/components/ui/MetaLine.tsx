import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from '../../constants/icon';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconComponent;
  text: string;
  color?: ColorName;
}

export function MetaLine({ icon: Icon, text, color = 'textMuted' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Row style={styles.line}>
      <Icon size={16} color={colors[color]} />
      <Text variant="meta" color={color} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6 },
  text: { flex: 1 },
});
