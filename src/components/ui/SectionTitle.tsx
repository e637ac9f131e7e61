import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ButtonProps;
}

export function SectionTitle({ title, action }: Props): ReactElement {
  return (
    <Row>
      <Text role="heading" variant="subsection" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" size="compact" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
