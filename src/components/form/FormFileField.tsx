import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import * as z from 'zod/mini';
import { useFileUpload } from '../../hooks/organizer/useFileUpload';
import { useCachedFile } from '../../hooks/useCachedFile';
import { describeError } from '../../i18n/describeError';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { NoticeRow } from '../ui/NoticeRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import type { FormFieldProps } from './formFieldProps';

export const attachmentSchema = z.nullable(
  z.object({ url: z.string(), kind: z.enum(['image', 'pdf']) }),
);

type Attachment = NonNullable<z.infer<typeof attachmentSchema>>;

function ImagePreview({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const uri = useCachedFile(url, 'image').data;
  return (
    <Card>
      <Image
        alt={t('upload.imageAttached')}
        source={{ uri }}
        resizeMode="contain"
        style={styles.image}
      />
    </Card>
  );
}

export function FormFileField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  kinds,
}: FormFieldProps<Values, Output, Attachment | null> & {
  kinds: Attachment['kind'][];
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [sentRatio, setSentRatio] = useState(0);
  const upload = useFileUpload(setSentRatio);
  const attachment: Attachment | null = field.value;

  function renderContent(): ReactElement {
    if (upload.isPending) {
      return (
        <Card>
          <Text variant="label">
            {t('upload.progress', { percent: Math.round(sentRatio * 100) })}
          </Text>
          <ProgressBar value={sentRatio} total={1} />
        </Card>
      );
    }
    if (attachment) {
      return (
        <>
          {attachment.kind === 'image' ? (
            <ImagePreview url={attachment.url} />
          ) : (
            <NoticeRow tone="primary" icon={FileText} message={t('upload.pdfAttached')} />
          )}
          <Button
            label={t('upload.remove')}
            variant="outlined"
            onPress={() => field.onChange(null)}
          />
        </>
      );
    }
    return (
      <ButtonRow
        buttons={kinds.map(kind => ({
          label: kind === 'pdf' ? t('upload.choosePdf') : t('upload.chooseImage'),
          icon: kind === 'pdf' ? FileText : ImageIcon,
          variant: 'tinted',
          onPress: () => upload.mutate(kind, { onSuccess: file => field.onChange(file) }),
        }))}
      />
    );
  }

  return (
    <Field
      label={label}
      error={upload.error ? describeError(upload.error) : fieldState.error?.message}
    >
      {renderContent()}
    </Field>
  );
}

const styles = StyleSheet.create({
  image: { height: 150 },
});
