import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { attachmentSchema, FormFileField } from '../../components/form/FormFileField';
import { FormTextField } from '../../components/form/FormTextField';
import type { RecordDefinition } from '../../components/organizer/RecordDefinition';
import { RecordFormScreen } from '../../components/organizer/RecordFormScreen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/stack';
import type { Material } from '../../services/api/materials';
import { RecordEndpoint } from '../../services/api/records';
import type { Schemas } from '../../services/api/types';
import { titleSchema } from '../../utils/validation';

const schema = z.object({
  title: titleSchema,
  fileUrl: attachmentSchema.check(z.refine(Boolean, t('records.material.missingFile'))),
});

function createDefinition(
  campaignId: string,
): RecordDefinition<Material, z.infer<typeof schema>, Schemas['MaterialUpdate']> {
  return {
    kind: 'material',
    endpoint: new RecordEndpoint('/materials', `/campaigns/${campaignId}`),
    resolver: zodResolver(schema),
    buildValues: material => ({
      title: material?.title ?? '',
      fileUrl: material ? { url: material.fileUrl, kind: material.kind } : null,
    }),
    buildBody: ({ title, fileUrl }) => ({ title, fileUrl: fileUrl?.url }),
    describeDeletion: ({ title }) => ({
      name: title,
      message: t('records.material.deleteMessage'),
    }),
  };
}

export function MaterialFormScreen({ route }: ScreenProps<'MaterialForm'>): ReactElement {
  return (
    <RecordFormScreen
      definition={createDefinition(route.params.campaignId)}
      recordId={route.params.id}
    >
      {({ control }) => (
        <>
          <FormTextField control={control} name="title" label={t('organizer.fields.title')} />
          <FormFileField
            control={control}
            name="fileUrl"
            label={t('records.material.file')}
            kinds={['pdf', 'image']}
          />
        </>
      )}
    </RecordFormScreen>
  );
}
