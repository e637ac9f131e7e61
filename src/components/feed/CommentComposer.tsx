import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput } from 'react-native';
import { fonts, MAX_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../contexts/ThemeContext';
import { useSendComment } from '../../hooks/feed/useComments';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { describeError } from '../../i18n/describeError';
import { countCharacters } from '../../utils/text';
import { FieldError } from '../ui/Field';
import { Row } from '../ui/Layout';
import { StickyBar } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_LENGTH = 1000;
const MIN_LENGTH_WITH_COUNTER = 900;
const CONTROL_SIZE = 48;

interface Props {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: () => void;
}

export function CommentComposer({ postId, inputRef, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { mutate, isPending, error } = useSendComment(postId);
  const [text, setText] = useState('');
  const length = countCharacters(text.trim());
  const isTooLong = length > MAX_LENGTH;
  const isValid = length > 0 && !isTooLong;
  const sendError = error && length > 0 ? describeError(error) : undefined;
  useUnsavedChangesGuard(length > 0);

  function sendComment(): void {
    mutate(text.trim(), {
      onSuccess() {
        // What was typed during the request stays.
        setText(currentText => currentText.replace(text, ''));
        onSent();
      },
    });
  }

  return (
    <StickyBar>
      <Row style={styles.row}>
        <TextInput
          ref={inputRef}
          aria-label={t('comments.add')}
          placeholder={t('comments.add')}
          placeholderTextColor={colors.textMuted}
          multiline
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={setText}
          style={[styles.input, isTooLong && styles.invalid]}
        />
        <Touchable
          label={t('comments.send')}
          disabled={!isValid || isPending}
          aria-busy={isPending}
          onPress={sendComment}
          style={[styles.send, !isValid && styles.disabled]}
        >
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <ArrowUp size={22} color={isValid ? colors.onPrimary : colors.textMuted} />
          )}
        </Touchable>
      </Row>
      <FieldError
        message={isTooLong ? t('validation.tooLong', { count: MAX_LENGTH }) : sendError}
      />
      {length >= MIN_LENGTH_WITH_COUNTER && (
        <Text variant="caption" color={isTooLong ? 'danger' : 'textMuted'} align="right">
          {t('comments.length', { length, maxLength: MAX_LENGTH })}
        </Text>
      )}
    </StickyBar>
  );
}

const useStyles = createStyles(colors => ({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: CONTROL_SIZE,
    maxHeight: 128,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
    borderWidth: 1,
    borderRadius: CONTROL_SIZE / 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger },
  send: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  disabled: { backgroundColor: colors.surfaceMuted },
}));
