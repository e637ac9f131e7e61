import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { createStyles } from '../../contexts/ThemeContext';
import { Field, FieldBox } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export const CODE_LENGTH = 6;

interface Props {
  code: string;
  onChange: (code: string) => void;
  error?: string;
}

/** Six boxes drawn under one invisible input, so that paste and autofill work. */
export function CodeInput({ code, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <Column key={index} fill>
              <FieldBox isFocused={isFocused && index === code.length} hasError={Boolean(error)}>
                <Text variant="title" align="center" allowFontScaling={false} style={styles.digit}>
                  {code[index]}
                </Text>
              </FieldBox>
            </Column>
          ))}
        </Row>
        <TextInput
          aria-label={t('auth.code')}
          value={code}
          onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  digit: { flex: 1, height: 54, lineHeight: 54, marginHorizontal: -8 },
  // iOS does not deliver touches to a view whose opacity is below 0.01.
  input: { color: colors.transparent, opacity: 0.02 },
}));
