import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LegalSlug } from '../../services/api/legal';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

function LegalLink({ slug, label }: { slug: LegalSlug; label: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={label}
      variant="link"
      size="compact"
      onPress={() => navigation.navigate('Legal', { slug })}
      style={styles.link}
    />
  );
}

export function LegalConsent(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <Text variant="meta" color="textMuted" align="center">
        {t('auth.consent')}
      </Text>
      <Row wrap gap="xs" style={styles.links}>
        <LegalLink slug="community-rules" label={t('auth.consentRules')} />
        <Text variant="meta" color="textMuted">
          {t('auth.consentAnd')}
        </Text>
        <LegalLink slug="privacy" label={t('auth.consentPrivacy')} />
      </Row>
    </Column>
  );
}

// The labels continue the sentence above them, and their touch targets extend downward.
const styles = StyleSheet.create({
  links: { alignItems: 'flex-start', justifyContent: 'center' },
  link: { justifyContent: 'flex-start' },
});
