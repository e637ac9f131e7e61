import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../contexts/ThemeContext';
import { CLUSTER_SIZE } from '../../utils/clustering';
import { Text } from '../ui/Text';

const CENTER = CLUSTER_SIZE / 2;
const RING_RADIUS = 17;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface Props {
  count: number;
  started: number;
  done: number;
}

/** A ring of the buildings' statuses around their count. */
export const ClusterMark = memo(({ count, started, done }: Props): ReactElement => {
  const { colors } = useTheme();
  // Each arc starts at the top and is drawn over the longer one before it.
  const arcs = [
    { color: colors.statusTodo, ratio: 1, opacity: 0.4 },
    { color: colors.statusStarted, ratio: (done + started) / count },
    { color: colors.statusDone, ratio: done / count },
  ];
  return (
    <View style={styles.mark}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={CLUSTER_SIZE} height={CLUSTER_SIZE}>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={CENTER - 1}
            fill={colors.surface}
            stroke={colors.shadow}
          />
          {arcs.map(({ color, ratio, opacity }) => (
            <Circle
              key={color}
              cx={CENTER}
              cy={CENTER}
              r={RING_RADIUS}
              fill="none"
              stroke={color}
              strokeOpacity={opacity}
              strokeWidth={4}
              strokeDasharray={[ratio * RING_LENGTH, RING_LENGTH]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          ))}
        </Svg>
      </View>
      <Text variant="chip" allowFontScaling={false}>
        {count < 1000 ? count : `${Math.round(count / 1000)}k`}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  mark: {
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
