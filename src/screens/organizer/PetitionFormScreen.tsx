import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { FormDateField } from '../../components/form/FormDateField';
import { FormSwitchRow } from '../../components/form/FormSwitchRow';
import { FormTextField } from '../../components/form/FormTextField';
import { SignersExportButton } from '../../components/organizer/ExportButtons';
import type { RecordDefinition } from '../../components/organizer/RecordDefinition';
import { RecordFormScreen } from '../../components/organizer/RecordFormScreen';
import { RowGroup } from '../../components/ui/Card';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/stack';
import { RecordEndpoint } from '../../services/api/records';
import type { Schemas } from '../../services/api/types';
import { getInitialDate } from '../../utils/initialDate';
import { createCountSchema, parseCount } from '../../utils/typedNumbers';
import { longTextSchema, titleSchema } from '../../utils/validation';

const schema = z.object({
  title: titleSchema,
  body: longTextSchema,
  goal: createCountSchema(),
  hasDeadline: z.boolean(),
  closesAt: z.date(),
});

const definition: RecordDefinition<
  Schemas['PetitionRead'],
  z.infer<typeof schema>,
  Schemas['PetitionCreate']
> = {
  kind: 'petition',
  endpoint: new RecordEndpoint('/petitions'),
  resolver: zodResolver(schema),
  buildValues: petition => ({
    title: petition?.title ?? '',
    body: petition?.body ?? '',
    goal: String(petition?.goal ?? ''),
    hasDeadline: Boolean(petition?.closesAt),
    closesAt: getInitialDate(petition?.closesAt, 18),
  }),
  buildBody: ({ title, body, goal, hasDeadline, closesAt }) => ({
    title,
    body,
    goal: parseCount(goal),
    closesAt: hasDeadline ? closesAt.toISOString() : null,
  }),
  describeDeletion: ({ title, signatureCount }) => ({
    name: title,
    message: t('records.petition.deleteMessage', { count: signatureCount }),
  }),
};

export function PetitionFormScreen({ route }: ScreenProps<'PetitionForm'>): ReactElement {
  return (
    <RecordFormScreen definition={definition} recordId={route.params.id}>
      {({ control, watch }, petition) => (
        <>
          {petition && <SignersExportButton petition={petition} />}
          <FormTextField control={control} name="title" label={t('organizer.fields.title')} />
          <FormTextField
            control={control}
            name="body"
            label={t('organizer.fields.text')}
            multiline
          />
          <FormTextField
            control={control}
            name="goal"
            label={t('records.petition.goal')}
            inputMode="numeric"
          />
          <RowGroup>
            <FormSwitchRow
              control={control}
              name="hasDeadline"
              label={t('records.petition.hasDeadline')}
              hint={t('records.petition.hasDeadlineHint')}
            />
          </RowGroup>
          {watch('hasDeadline') && (
            <FormDateField
              control={control}
              name="closesAt"
              label={t('records.petition.closesAt')}
            />
          )}
        </>
      )}
    </RecordFormScreen>
  );
}
