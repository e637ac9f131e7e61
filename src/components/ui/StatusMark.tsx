import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ColorName } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { BuildingStatus } from '../../services/api/buildings';

const statusColors: Record<BuildingStatus, ColorName> = {
  todo: 'statusTodo',
  started: 'statusStarted',
  done: 'statusDone',
};

interface Props {
  status: BuildingStatus;
  size?: number;
}

/** A ring, a half-filled ring or a check, so that colour is not the only signal. */
export function StatusMark({ status, size = 24 }: Props): ReactElement {
  const { colors } = useTheme();
  const color = colors[statusColors[status]];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Circle
        cx={12}
        cy={12}
        r={10.5}
        stroke={color}
        strokeWidth={2.2}
        fill={status === 'done' ? color : colors.surface}
      />
      {status === 'started' && <Path d="M12 1.5a10.5 10.5 0 0 1 0 21z" fill={color} />}
      {status === 'done' && (
        <Path
          d="m7.5 12.3 3 3 6-6.3"
          stroke={colors.surface}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      )}
    </Svg>
  );
}
