import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandRow } from '../components/profile/CommandRow';
import { RowGroup } from '../components/ui/Card';
import { Header } from '../components/ui/Header';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useRuntime } from '../contexts/RuntimeContext';
import { useLegalTexts } from '../hooks/profile/useLegalTexts';
import { useExportFile } from '../hooks/useExportFile';
import type { ScreenProps } from '../navigation/stack';

const DATA_EXPORT = {
  path: '/me/export',
  fileName: 'stoopside-my-data.json',
  mimeType: 'application/json',
};

const LEGAL_LINKS = [
  { slug: 'community-rules', icon: HeartHandshake },
  { slug: 'privacy', icon: ShieldCheck },
  { slug: 'account-deletion', icon: UserRoundX },
] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  const { device, overlays } = useRuntime();
  const contactEmail = useLegalTexts().data?.contactEmail;
  const exportFile = useExportFile();

  function composeMail(address: string): void {
    device.links.openUrl(`mailto:${address}`).catch(() => {
      device.sharing.copyText(address);
      overlays.showToast(t('privacy.noMailApp'), 'warning');
    });
  }

  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <ScrollBody>
        <RowGroup>
          <ListRow
            icon={Ban}
            title={t('privacy.blockedPeople')}
            subtitle={t('privacy.blockedDescription')}
            onPress={() => navigation.navigate('BlockedPeople')}
          />
          <CommandRow
            icon={Download}
            title={t('privacy.export')}
            subtitle={t('privacy.exportDescription')}
            isPending={exportFile.isPending}
            onPress={() => exportFile.mutate(DATA_EXPORT)}
          />
        </RowGroup>
        <RowGroup>
          {LEGAL_LINKS.map(({ slug, icon }) => (
            <ListRow
              key={slug}
              icon={icon}
              title={t(`legal.${slug}`)}
              onPress={() => navigation.navigate('Legal', { slug })}
            />
          ))}
        </RowGroup>
        {contactEmail ? (
          <RowGroup>
            <ListRow
              icon={Mail}
              title={t('privacy.contact')}
              subtitle={contactEmail}
              onPress={() => composeMail(contactEmail)}
            />
          </RowGroup>
        ) : null}
      </ScrollBody>
    </Screen>
  );
}
