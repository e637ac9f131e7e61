import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as z from 'zod/mini';
import { LegalConsent } from '../components/auth/LegalConsent';
import { WelcomeArt } from '../components/auth/WelcomeArt';
import { FormTextField } from '../components/form/FormTextField';
import { Button } from '../components/ui/Button';
import { Column } from '../components/ui/Layout';
import { Logo } from '../components/ui/Logo';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { spacing } from '../constants/theme';
import { createStyles } from '../contexts/ThemeContext';
import { useSignIn } from '../hooks/auth/useSignIn';
import { describeError } from '../i18n/describeError';
import type { ScreenProps } from '../navigation/stack';
import { hasErrorCode } from '../services/api/errors';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const statusBarHeight = useSafeAreaInsets().top;
  const { sendCode } = useSignIn();
  const isFocused = useIsFocused();
  const sloganVariant = useWindowDimensions().width < 380 ? 'headline' : 'display';
  const scrollRef = useRef<ScrollView>(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(
      z.object({
        email: z.string().check(z.trim(), z.regex(EMAIL_PATTERN, t('auth.invalidEmail'))),
      }),
    ),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(async ({ email }) => {
    // KeyboardAvoidingView on the next screen ignores a keyboard that is already open.
    Keyboard.dismiss();
    try {
      navigation.navigate('CodeEntry', { email, resendAt: await sendCode(email) });
    } catch (error) {
      const message = hasErrorCode(error, 'invalid_fields')
        ? t('auth.invalidEmail')
        : describeError(error);
      setError('email', { message });
    }
  });

  return (
    <Screen>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.statusBarBackground, { height: statusBarHeight }]} />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        // The keyboard shortens this view; scrolling keeps the field and its button visible.
        onLayout={() => scrollRef.current?.scrollToEnd()}
        contentContainerStyle={styles.content}
      >
        <WelcomeArt />
        <Column gap="lg" style={styles.form}>
          <Logo />
          <Text role="heading" variant={sloganVariant} maxFontSizeMultiplier={1.2}>
            {`${t('auth.sloganStart')}\n`}
            <Text variant={sloganVariant} color="primary" maxFontSizeMultiplier={1.2}>
              {t('auth.sloganEnd')}
            </Text>
          </Text>
          <FormTextField
            control={control}
            name="email"
            label={t('auth.email')}
            placeholder={t('auth.emailPlaceholder')}
            icon={Mail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={() => submitForm()}
          />
          <Button
            label={t('auth.sendCode')}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
          <LegalConsent />
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  // Keeps the light status bar legible when the artwork scrolls away.
  statusBarBackground: { backgroundColor: colors.blue },
  content: { flexGrow: 1 },
  form: { padding: spacing.xl, paddingBottom: 0 },
}));
