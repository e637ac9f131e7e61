import Pentagon from 'lucide-react-native/icons/pentagon';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../contexts/ThemeContext';
import { getBounds, type Point } from '../../utils/geo';
import { ButtonRow } from '../ui/ButtonRow';
import { Field } from '../ui/Field';
import { AreaEditor } from './AreaEditor';
import type { FormFieldProps } from './formFieldProps';
import { MapFieldPreview } from './MapFieldPreview';

export function FormAreaField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FormFieldProps<Values, Output, Point[]>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isEditing, setIsEditing] = useState(false);
  const [history, setHistory] = useState<Point[][]>([]);
  const corners: Point[] = field.value;
  const editButton = {
    icon: Pentagon,
    variant: 'tinted',
    onPress: () => setIsEditing(true),
  } as const;

  return (
    <Field label={label} error={fieldState.error?.message}>
      {corners.length === 0 ? (
        <ButtonRow buttons={[{ ...editButton, label: t('area.draw') }]} />
      ) : (
        <>
          <MapFieldPreview
            bounds={getBounds(corners)}
            polygons={[{ id: 'area', points: corners, color: colors.primary }]}
          />
          <ButtonRow
            buttons={[
              { ...editButton, label: t('area.edit') },
              { label: t('area.remove'), variant: 'outlined', onPress: () => field.onChange([]) },
            ]}
          />
        </>
      )}
      {isEditing && (
        <AreaEditor
          initialCorners={corners}
          history={history}
          onHistoryChange={setHistory}
          onChange={field.onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Field>
  );
}
