import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMovementBounds } from '../../hooks/organizer/useMovementBounds';
import { getBounds, type Point } from '../../utils/geo';
import { buildPinMarker } from '../map/PinMap';
import { Button } from '../ui/Button';
import { MapEditorModal } from './MapEditorModal';

interface Props {
  initialPoint: Point | null;
  onChange: (point: Point) => void;
  onClose: () => void;
}

export function PinEditor({ initialPoint, onChange, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const movementBounds = useMovementBounds();
  const [point, setPoint] = useState(initialPoint);

  function confirmPoint(): void {
    if (point) {
      onChange(point);
      onClose();
    }
  }

  return (
    <MapEditorModal
      title={t('place.title')}
      hint={t('place.hint')}
      onClose={onClose}
      bounds={initialPoint ? getBounds([initialPoint]) : movementBounds}
      markers={point ? [{ ...buildPinMarker(point, t('place.pin')), onDragEnd: setPoint }] : []}
      onPress={setPoint}
    >
      <Button label={t('place.use')} isDisabled={!point} onPress={confirmPoint} />
    </MapEditorModal>
  );
}
