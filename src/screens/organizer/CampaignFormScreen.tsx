import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import * as z from 'zod/mini';
import { FormAreaField } from '../../components/form/FormAreaField';
import { FormDateField } from '../../components/form/FormDateField';
import { FormTextField } from '../../components/form/FormTextField';
import type { RecordDefinition } from '../../components/organizer/RecordDefinition';
import { RecordFormScreen } from '../../components/organizer/RecordFormScreen';
import { Field } from '../../components/ui/Field';
import { Segments } from '../../components/ui/Segments';
import { Text } from '../../components/ui/Text';
import { useClosedLogsOffer } from '../../hooks/organizer/useClosedLogsOffer';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/stack';
import type { Campaign } from '../../services/api/campaigns';
import { RecordEndpoint } from '../../services/api/records';
import type { Schemas } from '../../services/api/types';
import { getPolygonCorners } from '../../utils/geo';
import { buildAreaPolygon } from '../../utils/outline';
import { createCountSchema, parseCount } from '../../utils/typedNumbers';
import { titleSchema } from '../../utils/validation';

const STATUSES = ['draft', 'open', 'closed'] as const;
const DATE_FORMAT = 'YYYY-MM-DD';

const schema = z.object({
  name: titleSchema,
  startsOn: z.date(),
  endsOn: z.date(),
  doorTarget: createCountSchema(),
  areaPolygon: z.array(z.object({ lat: z.number(), lng: z.number() })),
  status: z.enum(STATUSES),
});

const definition: RecordDefinition<Campaign, z.infer<typeof schema>, Schemas['CampaignCreate']> = {
  kind: 'campaign',
  endpoint: new RecordEndpoint('/campaigns'),
  resolver: zodResolver(schema),
  buildValues: campaign => ({
    name: campaign?.name ?? '',
    startsOn: dayjs(campaign?.startsOn).toDate(),
    endsOn: dayjs(campaign?.endsOn ?? dayjs().add(1, 'month')).toDate(),
    doorTarget: String(campaign?.doorTarget ?? ''),
    areaPolygon: getPolygonCorners(campaign?.areaPolygon ?? null),
    status: campaign?.status ?? 'draft',
  }),
  buildBody: values => ({
    ...values,
    startsOn: dayjs(values.startsOn).format(DATE_FORMAT),
    endsOn: dayjs(values.endsOn).format(DATE_FORMAT),
    doorTarget: parseCount(values.doorTarget),
    areaPolygon: buildAreaPolygon(values.areaPolygon),
  }),
  describeDeletion: ({ name, doorsKnocked }) => ({
    name,
    message: t('records.campaign.deleteMessage', { count: doorsKnocked }),
  }),
};

export function CampaignFormScreen({
  navigation,
  route,
}: ScreenProps<'CampaignForm'>): ReactElement {
  const closedLogsOffer = useClosedLogsOffer();

  function handleSaved(campaign: Campaign, previousCampaign: Campaign | undefined): void {
    // For a new campaign that screen is not in the stack, so it replaces this one.
    navigation.popTo('ManageCampaign', { campaignId: campaign.id });
    if (previousCampaign && previousCampaign.status !== 'open' && campaign.status === 'open') {
      closedLogsOffer.mutate(campaign.id);
    }
  }

  function closeCampaignScreens(): void {
    const { routes } = navigation.getState();
    const firstIndex = routes.findIndex(
      ({ params }) => params && 'campaignId' in params && params.campaignId === route.params.id,
    );
    navigation.pop(routes.length - firstIndex);
  }

  return (
    <RecordFormScreen
      definition={definition}
      recordId={route.params.id}
      onSaved={handleSaved}
      onDeleted={closeCampaignScreens}
    >
      {({ control }) => (
        <>
          <FormTextField control={control} name="name" label={t('organizer.fields.name')} />
          <FormDateField
            control={control}
            name="startsOn"
            mode="date"
            label={t('organizer.fields.starts')}
          />
          <FormDateField
            control={control}
            name="endsOn"
            mode="date"
            label={t('organizer.fields.ends')}
          />
          <FormTextField
            control={control}
            name="doorTarget"
            label={t('records.campaign.doorTarget')}
            inputMode="numeric"
          />
          <Controller
            control={control}
            name="status"
            render={({ field }) => (
              <Field label={t('records.campaign.status')}>
                <Segments
                  value={field.value}
                  onChange={field.onChange}
                  options={STATUSES.map(value => ({
                    value,
                    label: t(`campaigns.status.${value}`),
                  }))}
                />
                <Text variant="meta" color="textMuted">
                  {t(`records.campaign.statusHint.${field.value}`)}
                </Text>
              </Field>
            )}
          />
          <FormAreaField control={control} name="areaPolygon" label={t('area.label')} />
        </>
      )}
    </RecordFormScreen>
  );
}
