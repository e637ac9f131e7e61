import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { FormDateField } from '../../components/form/FormDateField';
import { FormPlaceField } from '../../components/form/FormPlaceField';
import { FormTextField } from '../../components/form/FormTextField';
import type { RecordDefinition } from '../../components/organizer/RecordDefinition';
import { RecordFormScreen } from '../../components/organizer/RecordFormScreen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/stack';
import { RecordEndpoint } from '../../services/api/records';
import type { Schemas } from '../../services/api/types';
import { getInitialDate } from '../../utils/initialDate';
import { EMPTY_POINT, formatPoint, parsePoint, pointSchema } from '../../utils/typedNumbers';
import { createTextSchema, titleSchema } from '../../utils/validation';

const schema = z.object({
  title: titleSchema,
  startsAt: z.date(),
  meetPlace: titleSchema,
  point: pointSchema,
  description: createTextSchema(0, 2000),
});

const definition: RecordDefinition<
  Schemas['StreetActionRead'],
  z.infer<typeof schema>,
  Schemas['StreetActionCreate']
> = {
  kind: 'streetAction',
  endpoint: new RecordEndpoint('/street-actions'),
  resolver: zodResolver(schema),
  buildValues: action => ({
    title: action?.title ?? '',
    startsAt: getInitialDate(action?.startsAt, 10),
    meetPlace: action?.meetPlace ?? '',
    point: action ? formatPoint(action) : EMPTY_POINT,
    description: action?.description ?? '',
  }),
  buildBody: ({ point, startsAt, ...values }) => ({
    ...values,
    ...parsePoint(point),
    startsAt: startsAt.toISOString(),
  }),
  describeDeletion: ({ title }) => ({
    name: title,
    message: t('records.streetAction.deleteMessage'),
  }),
};

export function StreetActionFormScreen({ route }: ScreenProps<'StreetActionForm'>): ReactElement {
  return (
    <RecordFormScreen definition={definition} recordId={route.params.id}>
      {({ control }) => (
        <>
          <FormTextField control={control} name="title" label={t('organizer.fields.title')} />
          <FormDateField control={control} name="startsAt" label={t('organizer.fields.starts')} />
          <FormTextField
            control={control}
            name="meetPlace"
            label={t('organizer.fields.meetPlace')}
          />
          <FormPlaceField control={control} name="point" />
          <FormTextField
            control={control}
            name="description"
            label={t('organizer.fields.description')}
            multiline
          />
        </>
      )}
    </RecordFormScreen>
  );
}
