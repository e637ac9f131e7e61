import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from '../../constants/icon';
import { spacing } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconComponent;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <Column gap="sm" style={styles.container}>
      <IconTile icon={icon} shape="circle" />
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
