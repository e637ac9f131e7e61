import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { createStyles, useTheme } from '../../contexts/ThemeContext';
import { DoorShape } from '../ui/DoorShape';

/** A row of doors on a stoop. It takes the height that the form leaves. */
export function WelcomeArt(): ReactElement {
  const styles = useStyles();
  const { blue, onBlue, lime, pink, purple } = useTheme().colors;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 390 330"
        preserveAspectRatio="xMidYMax meet"
        style={styles.drawing}
      >
        <DoorShape x={-264} y={70} width={112} height={230} fill={lime} stroke={blue} />
        <DoorShape x={-140} y={115} width={98} height={185} fill={onBlue} stroke={blue} />
        <DoorShape x={-30} y={140} width={100} height={160} fill={purple} stroke={onBlue} />
        <DoorShape x={82} y={100} width={100} height={200} fill={pink} stroke={onBlue} />
        <DoorShape x={194} y={30} width={124} height={270} fill={lime} stroke={blue} />
        <DoorShape x={330} y={126} width={100} height={174} fill={onBlue} stroke={blue} />
        <DoorShape x={442} y={85} width={108} height={215} fill={purple} stroke={onBlue} />
        <DoorShape x={562} y={120} width={100} height={180} fill={pink} stroke={onBlue} />
        <Rect x={-1000} y={300} width={2400} height={15} fill={onBlue} opacity={0.3} />
        <Rect x={-1000} y={315} width={2400} height={15} fill={onBlue} opacity={0.6} />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: { flexGrow: 1, minHeight: 120, overflow: 'hidden', backgroundColor: colors.blue },
  drawing: { position: 'absolute' },
}));
