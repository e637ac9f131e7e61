import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import * as z from 'zod/mini';
import { FormPlaceField } from '../../components/form/FormPlaceField';
import { FormSelectField } from '../../components/form/FormSelectField';
import { FormTextField } from '../../components/form/FormTextField';
import { BuildingTeamField } from '../../components/organizer/BuildingTeamField';
import type { RecordDefinition } from '../../components/organizer/RecordDefinition';
import { RecordFormScreen } from '../../components/organizer/RecordFormScreen';
import { useStreets } from '../../hooks/campaigns/useStreets';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/stack';
import type { Building } from '../../services/api/buildings';
import { RecordEndpoint } from '../../services/api/records';
import type { Schemas } from '../../services/api/types';
import {
  createCountSchema,
  EMPTY_POINT,
  formatPoint,
  parseCount,
  parsePoint,
  pointSchema,
} from '../../utils/typedNumbers';
import { createTextSchema } from '../../utils/validation';

const schema = z
  .object({
    address: createTextSchema(1, 200),
    // Null stands for a new street, named by streetName.
    streetId: z.nullable(z.string()),
    streetName: createTextSchema(0, 120),
    doorCount: createCountSchema(20_000),
    teamId: z.nullable(z.string()),
    point: pointSchema,
  })
  .check(
    z.refine(values => Boolean(values.streetId ?? values.streetName), {
      path: ['streetName'],
      error: t('validation.required'),
    }),
  );

function createDefinition(
  campaignId: string,
): RecordDefinition<Building, z.infer<typeof schema>, Schemas['BuildingCreate']> {
  return {
    kind: 'building',
    endpoint: new RecordEndpoint('/buildings', `/campaigns/${campaignId}`),
    resolver: zodResolver(schema),
    buildValues: building => ({
      address: building?.address ?? '',
      streetId: building?.streetId ?? null,
      streetName: '',
      doorCount: String(building?.doorCount ?? ''),
      teamId: building?.teamId ?? null,
      point: building ? formatPoint(building) : EMPTY_POINT,
    }),
    buildBody: ({ address, streetId, streetName, doorCount, teamId, point }) => ({
      address,
      ...(streetId ? { streetId } : { streetName }),
      doorCount: parseCount(doorCount),
      teamId,
      ...parsePoint(point),
    }),
    describeDeletion: ({ address, doorsKnocked }) => ({
      name: address,
      message: t('records.building.deleteMessage', { count: doorsKnocked }),
    }),
  };
}

export function BuildingFormScreen({ route }: ScreenProps<'BuildingForm'>): ReactElement {
  const { campaignId, id, createdTeamId } = route.params;
  const streets = useStreets(campaignId).data ?? [];
  const streetChoices = [
    { value: null, label: t('records.building.newStreet') },
    ...streets.map(street => ({ value: street.id, label: street.name })),
  ];

  return (
    <RecordFormScreen definition={createDefinition(campaignId)} recordId={id}>
      {({ control, watch }) => (
        <>
          <FormTextField
            control={control}
            name="address"
            label={t('records.building.address')}
            placeholder={t('records.building.addressPlaceholder')}
            autoCapitalize="words"
          />
          <FormSelectField
            control={control}
            name="streetId"
            label={t('records.building.street')}
            choices={streetChoices}
          />
          {watch('streetId') === null && (
            <FormTextField
              control={control}
              name="streetName"
              label={t('records.building.streetName')}
              autoCapitalize="words"
            />
          )}
          <FormTextField
            control={control}
            name="doorCount"
            label={t('records.building.doorCount')}
            inputMode="numeric"
          />
          <Controller
            control={control}
            name="teamId"
            render={({ field, fieldState }) => (
              <BuildingTeamField
                campaignId={campaignId}
                createdTeamId={createdTeamId}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
          <FormPlaceField control={control} name="point" />
        </>
      )}
    </RecordFormScreen>
  );
}
