import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Row } from './Layout';

/** Buttons that share a line, and stack when their labels do not fit. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  return (
    <Row wrap>
      {buttons.map(button => (
        <Button key={button.label} style={styles.button} {...button} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 10 },
});
