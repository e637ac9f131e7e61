import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SingleFieldForm } from '../components/form/SingleFieldForm';
import { Header } from '../components/ui/Header';
import { NoticeRow } from '../components/ui/NoticeRow';
import { Screen } from '../components/ui/Screen';
import type { ScreenProps } from '../navigation/stack';
import { sendAnnouncement } from '../services/api/announcements';

export function AnnounceScreen({ route }: ScreenProps<'Announce'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('announce.title')} />}>
      <SingleFieldForm
        field={{
          label: t('announce.message'),
          placeholder: t('announce.placeholder'),
          multiline: true,
        }}
        maxLength={1000}
        submitLabel={t('announce.send')}
        successMessage={t('announce.sent')}
        sendText={(http, text) => sendAnnouncement(http, route.params, { text })}
      >
        <NoticeRow
          tone="primary"
          icon={Megaphone}
          message={route.params.teamId ? t('announce.toTeam') : t('announce.toCampaign')}
        />
      </SingleFieldForm>
    </Screen>
  );
}
