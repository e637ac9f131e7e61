import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '../../utils/geo';
import { EMPTY_POINT, isValidPoint, parsePoint } from '../../utils/typedNumbers';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { CoordinateInputs } from './CoordinateInputs';

/** Adds a corner without the map. */
export function TypedCornerInput({ onAdd }: { onAdd: (corner: Point) => void }): ReactElement {
  const { t } = useTranslation();
  const [typedPoint, setTypedPoint] = useState(EMPTY_POINT);
  const [isInvalid, setIsInvalid] = useState(false);

  function addCorner(): void {
    const corner = parsePoint(typedPoint);
    setIsInvalid(!isValidPoint(corner));
    if (isValidPoint(corner)) {
      onAdd(corner);
      setTypedPoint(EMPTY_POINT);
    }
  }

  return (
    <Field error={isInvalid ? t('place.invalid') : undefined}>
      <CoordinateInputs value={typedPoint} onChange={setTypedPoint} />
      <Button label={t('area.addCorner')} variant="tinted" onPress={addCorner} />
    </Field>
  );
}
