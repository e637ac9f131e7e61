import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { fonts, MIN_TOUCH_SIZE } from '../../constants/theme';
import { createStyles } from '../../contexts/ThemeContext';
import { IconButton } from './IconButton';
import { Row } from './Layout';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  size?: 'regular' | 'large';
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  size = 'regular',
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Typed text below `min`, such as an emptied field, stays on screen until editing ends.
  const [partialText, setPartialText] = useState<string | null>(null);
  const isLarge = size === 'large';

  function changeValue(nextValue: number): void {
    setPartialText(null);
    onChange(Math.max(min, Math.min(max, nextValue)));
  }

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    changeValue(Number(digits));
    setPartialText(digits === '' || Number(digits) < min ? digits : null);
  }

  return (
    <Row style={styles.stepper}>
      <IconButton
        label={t('common.decrease', { label })}
        icon={Minus}
        background="surfaceMuted"
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
        style={isLarge && styles.largeButton}
      />
      <TextInput
        aria-label={label}
        accessibilityRole="adjustable"
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={event =>
          changeValue(value + (event.nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        value={partialText ?? String(value)}
        onChangeText={changeText}
        onBlur={() => setPartialText(null)}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        style={[styles.input, isLarge && styles.largeInput]}
      />
      <IconButton
        label={t('common.increase', { label })}
        icon={Plus}
        color={isLarge ? 'onPrimary' : 'text'}
        background={isLarge ? 'primary' : 'surfaceMuted'}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
        style={isLarge && styles.largeButton}
      />
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  stepper: { justifyContent: 'center', gap: 0 },
  largeButton: { width: 64, height: 64 },
  input: {
    width: 52,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: 20,
    color: colors.text,
  },
  largeInput: { width: 136, fontFamily: fonts.extraBold, fontSize: 52 },
}));
