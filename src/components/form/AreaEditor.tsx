import Eraser from 'lucide-react-native/icons/eraser';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useDevice } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { MapMarker } from '../../device/componentProps';
import { useMovementBounds } from '../../hooks/organizer/useMovementBounds';
import { useSpokenMessage } from '../../hooks/useSpokenMessage';
import { type Bounds, getBounds, type Point } from '../../utils/geo';
import { findOutlineDefect } from '../../utils/outline';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MapEditorModal } from './MapEditorModal';
import { TypedCornerInput } from './TypedCornerInput';

/** The last corner is lime, because the next one connects to it. */
function CornerHandle({ isLast }: { isLast: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} viewBox="0 0 44 44">
      <Circle
        cx={22}
        cy={22}
        r={10}
        fill={isLast ? colors.lime : colors.onBlue}
        stroke={colors.blue}
        strokeWidth={3}
      />
    </Svg>
  );
}

interface Props {
  initialCorners: Point[];
  /** The outline after each edit, newest first. It outlives the editor, so Back loses nothing. */
  history: Point[][];
  onHistoryChange: (history: Point[][]) => void;
  onChange: (corners: Point[]) => void;
  onClose: () => void;
}

export function AreaEditor({
  initialCorners,
  history,
  onHistoryChange,
  onChange,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const movementBounds = useMovementBounds();
  const [isTyping, setIsTyping] = useState(useDevice().MapView === null);
  const [focusBounds, setFocusBounds] = useState<Bounds | null>(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const corners = history[0] ?? initialCorners;
  const [openingCorners] = useState(corners);
  const defect = findOutlineDefect(corners);
  const cornerCount = t('area.cornerCount', { count: corners.length });
  const setCorners = (newCorners: Point[]): void => onHistoryChange([newCorners, ...history]);
  useSpokenMessage(cornerCount);

  function buildCornerMarker(point: Point, index: number): MapMarker {
    const isLast = index === corners.length - 1;
    return {
      id: String(index),
      point,
      label: t('area.corner', { number: index + 1 }),
      view: <CornerHandle isLast={isLast} />,
      viewKey: String(isLast),
      size: MIN_TOUCH_SIZE,
      onDragEnd: movedPoint =>
        setCorners(corners.map((corner, i) => (i === index ? movedPoint : corner))),
    };
  }

  function addTypedCorner(corner: Point): void {
    setCorners([...corners, corner]);
    setFocusBounds(getBounds([...corners, corner]));
  }

  function confirmArea(): void {
    setWasSubmitted(true);
    if (!defect) {
      onChange(corners);
      onHistoryChange([]);
      onClose();
    }
  }

  return (
    <MapEditorModal
      title={t('area.title')}
      // The coordinate fields and the keyboard need the hint's space.
      hint={isTyping ? undefined : t('area.hint')}
      onClose={onClose}
      bounds={openingCorners.length > 0 ? getBounds(openingCorners) : movementBounds}
      focusBounds={focusBounds}
      markers={corners.map(buildCornerMarker)}
      polygons={
        corners.length > 1
          ? [
              {
                id: 'area',
                points: corners,
                color: defect === 'crossesItself' ? colors.danger : colors.primary,
              },
            ]
          : []
      }
      onPress={corner => setCorners([...corners, corner])}
    >
      <Row wrap>
        <Button
          label={t('area.undo')}
          icon={Undo2}
          variant="outlined"
          size="compact"
          isDisabled={history.length === 0}
          onPress={() => onHistoryChange(history.slice(1))}
        />
        <Button
          label={t('area.clear')}
          icon={Eraser}
          variant="outlined"
          size="compact"
          isDisabled={corners.length === 0}
          onPress={() => setCorners([])}
        />
        <Column fill />
        <IconButton
          label={t('area.typeCorner')}
          icon={Keyboard}
          background="surfaceMuted"
          onPress={() => setIsTyping(!isTyping)}
        />
      </Row>
      {isTyping && (
        <>
          <Text variant="meta" color="textMuted">
            {cornerCount}
          </Text>
          <TypedCornerInput onAdd={addTypedCorner} />
        </>
      )}
      <FieldError
        message={
          defect && (wasSubmitted || defect === 'crossesItself') ? t(`area.${defect}`) : undefined
        }
      />
      <Button label={t('area.use')} onPress={confirmArea} />
    </MapEditorModal>
  );
}
