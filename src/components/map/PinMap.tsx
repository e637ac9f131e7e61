import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import type { MapMarker } from '../../device/componentProps';
import { getBounds, type Point } from '../../utils/geo';
import { MapFrame, type MapFrameProps } from './MapFrame';

const PIN_SIZE = 80;

/** The tip of the pin is at the centre of the square. */
function Pin(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={PIN_SIZE} height={PIN_SIZE} viewBox="0 0 80 80">
      <Circle cx={40} cy={40} r={15} fill={colors.primary} opacity={0.18} />
      <Path
        d="M40 41C33 33 26 25 26 16a14 14 0 0 1 28 0c0 9-7 17-14 25z"
        fill={colors.blue}
        stroke={colors.onBlue}
        strokeWidth={2}
      />
      <Circle cx={40} cy={16} r={5} fill={colors.lime} />
    </Svg>
  );
}

export function buildPinMarker(point: Point, label: string): MapMarker {
  return { id: 'pin', point, label, view: <Pin />, viewKey: 'pin', size: PIN_SIZE };
}

interface Props extends Pick<MapFrameProps, 'label' | 'style' | 'children'> {
  point: Point;
}

/** A still map of one place. */
export function PinMap({ point, ...frameProps }: Props): ReactElement {
  return (
    <MapFrame
      bounds={getBounds([point])}
      isInteractive={false}
      markers={[buildPinMarker(point, frameProps.label)]}
      {...frameProps}
    />
  );
}
