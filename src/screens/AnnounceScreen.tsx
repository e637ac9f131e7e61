import { zodResolver } from '@hookform/resolvers/zod';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { FormTextField } from '../components/form/FormTextField';
import { Button } from '../components/ui/Button';
import { Header } from '../components/ui/Header';
import { NoticeRow } from '../components/ui/NoticeRow';
import { Screen, StickyBar } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useServerCommand } from '../hooks/useServerCommand';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../navigation/stack';
import { sendAnnouncement } from '../services/api/announcements';
import { createTextSchema } from '../utils/validation';

const schema = z.object({ text: createTextSchema(1, 1000) });

export function AnnounceScreen({ navigation, route }: ScreenProps<'Announce'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: '' },
  });
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);
  const { runCommand, isPending } = useServerCommand();
  const submitForm = handleSubmit(body =>
    runCommand({
      sendRequest: http => sendAnnouncement(http, route.params, body),
      successMessage: t('announce.sent'),
      onSuccess: () => leaveScreen(navigation.goBack),
    }),
  );

  return (
    <Screen header={<Header title={t('announce.title')} />}>
      <ScrollBody>
        <NoticeRow
          tone="primary"
          icon={Megaphone}
          message={route.params.teamId ? t('announce.toTeam') : t('announce.toCampaign')}
        />
        <FormTextField
          control={control}
          name="text"
          label={t('announce.message')}
          placeholder={t('announce.placeholder')}
          multiline
        />
      </ScrollBody>
      <StickyBar>
        <Button
          label={t('announce.send')}
          isLoading={isPending || formState.isSubmitting}
          onPress={submitForm}
        />
      </StickyBar>
    </Screen>
  );
}
