import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { FormDateField } from '../../components/form/FormDateField';
import { FormPlaceField } from '../../components/form/FormPlaceField';
import { FormSwitchRow } from '../../components/form/FormSwitchRow';
import { FormTextField } from '../../components/form/FormTextField';
import { AttendeesExportButton } from '../../components/organizer/ExportButtons';
import type { RecordDefinition } from '../../components/organizer/RecordDefinition';
import { RecordFormScreen } from '../../components/organizer/RecordFormScreen';
import { RowGroup } from '../../components/ui/Card';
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
  endsAt: z.date(),
  placeName: titleSchema,
  point: pointSchema,
  featured: z.boolean(),
  cancelled: z.boolean(),
  description: createTextSchema(0, 20_000),
});

const definition: RecordDefinition<
  Schemas['EventRead'],
  z.infer<typeof schema>,
  Schemas['EventCreate']
> = {
  kind: 'event',
  endpoint: new RecordEndpoint('/events'),
  resolver: zodResolver(schema),
  buildValues: event => ({
    title: event?.title ?? '',
    startsAt: getInitialDate(event?.startsAt, 18),
    endsAt: getInitialDate(event?.endsAt, 20),
    placeName: event?.placeName ?? '',
    point: event ? formatPoint(event) : EMPTY_POINT,
    featured: event?.featured ?? false,
    cancelled: event?.cancelled ?? false,
    description: event?.description ?? '',
  }),
  buildBody: ({ point, startsAt, endsAt, ...values }) => ({
    ...values,
    ...parsePoint(point),
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
  }),
  describeDeletion: ({ title, goingCount }) => ({
    name: title,
    message: t('records.event.deleteMessage', { count: goingCount }),
  }),
};

export function EventFormScreen({ route }: ScreenProps<'EventForm'>): ReactElement {
  return (
    <RecordFormScreen definition={definition} recordId={route.params.id}>
      {({ control, getValues, setValue }, event) => (
        <>
          {event && <AttendeesExportButton event={event} />}
          <FormTextField control={control} name="title" label={t('organizer.fields.title')} />
          <FormDateField
            control={control}
            name="startsAt"
            label={t('organizer.fields.starts')}
            // The end moves with the start, so that the event keeps its duration.
            onShift={shiftMs =>
              setValue('endsAt', new Date(getValues('endsAt').getTime() + shiftMs))
            }
          />
          <FormDateField control={control} name="endsAt" label={t('organizer.fields.ends')} />
          <FormTextField control={control} name="placeName" label={t('records.event.place')} />
          <FormPlaceField control={control} name="point" />
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="featured"
              label={t('records.event.featured')}
              hint={t('records.event.featuredHint')}
            />
            {event && (
              <FormSwitchRow
                control={control}
                name="cancelled"
                label={t('records.event.cancelled')}
                hint={t('records.event.cancelledHint')}
              />
            )}
          </RowGroup>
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
