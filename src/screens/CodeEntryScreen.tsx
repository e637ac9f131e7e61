import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CODE_LENGTH, CodeInput } from '../components/auth/CodeInput';
import { Button } from '../components/ui/Button';
import { Header } from '../components/ui/Header';
import { IconTile } from '../components/ui/IconTile';
import { Row } from '../components/ui/Layout';
import { Screen, StickyBar } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { Text } from '../components/ui/Text';
import { spacing } from '../constants/theme';
import { useOverlays } from '../contexts/RuntimeContext';
import { useSignIn } from '../hooks/auth/useSignIn';
import { useCountdown } from '../hooks/useCountdown';
import { describeError } from '../i18n/describeError';
import type { ScreenProps } from '../navigation/stack';

export function CodeEntryScreen({ navigation, route }: ScreenProps<'CodeEntry'>): ReactElement {
  const { email, resendAt } = route.params;
  const { t } = useTranslation();
  const overlays = useOverlays();
  const { sendCode, submitCode } = useSignIn();
  const secondsLeft = useCountdown(resendAt);
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [activeRequest, setActiveRequest] = useState<'verify' | 'resend' | null>(null);

  async function runRequest(
    name: 'verify' | 'resend',
    request: () => Promise<void>,
  ): Promise<void> {
    setError(undefined);
    setActiveRequest(name);
    await request().catch(failure => setError(describeError(failure)));
    setActiveRequest(null);
  }

  function verifyCode(digits: string): void {
    if (digits.length < CODE_LENGTH) {
      setError(t('auth.incompleteCode'));
    } else if (!activeRequest) {
      runRequest('verify', () => submitCode(email, digits));
    }
  }

  function changeCode(digits: string): void {
    setCode(digits);
    setError(undefined);
    if (digits.length === CODE_LENGTH && digits !== code) {
      verifyCode(digits);
    }
  }

  async function resendCode(): Promise<void> {
    navigation.setParams({ resendAt: await sendCode(email) });
    setCode('');
    overlays.showToast(t('auth.resent'));
  }

  return (
    <Screen header={<Header />}>
      <ScrollBody contentContainerStyle={styles.content}>
        <IconTile icon={MailCheck} shape="circle" />
        <Text role="heading" variant="headline">
          {t('auth.checkEmail')}
        </Text>
        <Text color="textMuted">
          {t('auth.codeSentTo')}
          <Text variant="row">{email}</Text>
          {t('auth.codeLifetime')}
        </Text>
        <CodeInput code={code} onChange={changeCode} error={error} />
        <Row spread wrap>
          {secondsLeft > 0 ? (
            <Text variant="meta" color="textMuted">
              {t('auth.resendIn', { time: `0:${String(secondsLeft).padStart(2, '0')}` })}
            </Text>
          ) : (
            <Button
              label={t('auth.resend')}
              variant="link"
              size="compact"
              isLoading={activeRequest === 'resend'}
              onPress={() => runRequest('resend', resendCode)}
            />
          )}
          <Button
            label={t('auth.changeEmail')}
            variant="link"
            size="compact"
            onPress={navigation.goBack}
          />
        </Row>
      </ScrollBody>
      <StickyBar>
        <Button
          label={t('common.continue')}
          isLoading={activeRequest === 'verify'}
          onPress={() => verifyCode(code)}
        />
      </StickyBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.xl },
});
