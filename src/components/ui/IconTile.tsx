import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../../constants/icon';
import { radii, type Tone, tones } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';

interface Props {
  icon: IconComponent;
  tone?: Tone;
  shape?: 'tile' | 'circle';
}

export function IconTile({ icon: Icon, tone = 'primary', shape = 'tile' }: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View aria-hidden style={[styles.base, styles[shape], { backgroundColor: colors[background] }]}>
      <Icon size={shape === 'tile' ? 22 : 34} color={colors[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  base: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: 44, height: 44, borderRadius: radii.input },
  circle: { width: 76, height: 76, borderRadius: radii.pill },
});
