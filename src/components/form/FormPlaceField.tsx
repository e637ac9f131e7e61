import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/RuntimeContext';
import { getBounds } from '../../utils/geo';
import { formatPoint, isValidPoint, parsePoint, type TypedPoint } from '../../utils/typedNumbers';
import { buildPinMarker } from '../map/PinMap';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { CoordinateInputs } from './CoordinateInputs';
import type { FormFieldProps } from './formFieldProps';
import { MapFieldPreview } from './MapFieldPreview';
import { PinEditor } from './PinEditor';

/** A place, set by a pin on the map or by typed coordinates. */
export function FormPlaceField<Values extends FieldValues, Output>({
  control,
  name,
}: Omit<FormFieldProps<Values, Output, TypedPoint>, 'label'>): ReactElement {
  const { t } = useTranslation();
  const hasMap = useDevice().MapView !== null;
  const { field, fieldState } = useController({ control, name });
  const [isEditing, setIsEditing] = useState(false);
  const typedPoint = parsePoint(field.value);
  const point = isValidPoint(typedPoint) ? typedPoint : null;

  return (
    <Field error={fieldState.error?.message}>
      {point && (
        <MapFieldPreview
          bounds={getBounds([point])}
          markers={[buildPinMarker(point, t('place.pin'))]}
        />
      )}
      {hasMap && (
        <Button
          label={point ? t('place.move') : t('place.set')}
          icon={MapPin}
          variant="tinted"
          onPress={() => setIsEditing(true)}
        />
      )}
      <CoordinateInputs value={field.value} onChange={field.onChange} />
      {isEditing && (
        <PinEditor
          initialPoint={point}
          onChange={newPoint => field.onChange(formatPoint(newPoint))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Field>
  );
}
