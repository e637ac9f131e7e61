import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

interface Props {
  x: number;
  y: number;
  width: number;
  height: number;
  fill: string;
  stroke: string;
}

/** The illustration motif, for use inside an Svg: an arched front door with a fanlight. */
export function DoorShape({ x, y, width, height, fill, stroke }: Props): ReactElement {
  // Drawn 100 units wide, then scaled.
  const unitHeight = (height / width) * 100;
  const handleY = unitHeight * 0.55;
  return (
    <G transform={`translate(${x} ${y}) scale(${width / 100})`}>
      <Path d={`M0 ${unitHeight}V50a50 50 0 0 1 100 0V${unitHeight}z`} fill={fill} />
      <G stroke={stroke} strokeWidth={3.5} strokeLinejoin="round" fill="none">
        <Path d="M20 48a30 30 0 0 1 60 0zM35 22 50 48 65 22" />
        <Rect x={20} y={unitHeight * 0.68} width={60} height={unitHeight * 0.23} rx={4} />
      </G>
      <Circle cx={20} cy={handleY} r={6} fill={stroke} />
      <Rect x={40} y={handleY - 3.5} width={30} height={7} rx={3.5} fill={stroke} />
    </G>
  );
}
