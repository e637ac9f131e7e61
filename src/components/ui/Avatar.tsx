import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';
import { getColorForId, getPaletteColor } from '../../utils/colors';
import { Text } from './Text';

interface BadgeProps {
  text: string;
  color: string;
  size: number;
  borderRadius: number;
}

interface Props {
  id: string;
  name: string;
  size?: number;
}

function getInitial(name: string): string {
  return Array.from(name)[0]?.toUpperCase() ?? '?';
}

function Badge({ text, color, size, borderRadius }: BadgeProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.badge, { width: size, height: size, borderRadius, backgroundColor: color }]}
    >
      <Text
        variant="subsection"
        color="onBlue"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {text}
      </Text>
    </View>
  );
}

export function Avatar({ id, name, size = 40 }: Props): ReactElement {
  return (
    <Badge
      text={getInitial(name)}
      color={getColorForId(id)}
      size={size}
      borderRadius={radii.pill}
    />
  );
}

/** "Team 4" shows its number, in the colour that its territory has on the map. */
export function TeamAvatar({ id, name, size = 40 }: Props): ReactElement {
  const teamNumber = /\b[1-9]\d{0,2}$/.exec(name)?.[0];
  const color = teamNumber ? getPaletteColor(Number(teamNumber) - 1) : getColorForId(id);
  return (
    <Badge
      text={teamNumber ?? getInitial(name)}
      color={color}
      size={size}
      borderRadius={radii.input}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
