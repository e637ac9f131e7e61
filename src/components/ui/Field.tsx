import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../contexts/ThemeContext';
import { useSpokenMessage } from '../../hooks/useSpokenMessage';
import { Column, Row } from './Layout';
import { MetaLine } from './MetaLine';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useSpokenMessage(message);
  return message ? (
    <View accessible role="alert">
      <MetaLine icon={CircleAlert} text={message} color="danger" />
    </View>
  ) : null;
}

interface FieldProps {
  label?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control and its error below. The control carries the accessible label. */
export function Field({ label, error, children }: FieldProps): ReactElement {
  return (
    <Column gap="sm">
      {label ? (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      ) : null}
      {children}
      <FieldError message={error} />
    </Column>
  );
}

interface FieldBoxProps {
  isFocused: boolean;
  hasError: boolean;
  children: ReactNode;
}

export function FieldBox({ isFocused, hasError, children }: FieldBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  box: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  // An inset shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
}));
