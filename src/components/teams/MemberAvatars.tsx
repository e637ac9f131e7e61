import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../contexts/ThemeContext';
import { useTeamMembers } from '../../hooks/teams/useTeams';
import { Avatar } from '../ui/Avatar';

const MAX_AVATAR_COUNT = 4;
/** Below this window width, at the default text size, the header's title needs the space. */
const MIN_WINDOW_WIDTH = 340;

/** Decoration for the header. The Members list has the names. */
export function MemberAvatars({ teamId }: { teamId: string }): ReactElement | null {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const members = useTeamMembers(teamId).data ?? [];
  return width < MIN_WINDOW_WIDTH * fontScale ? null : (
    <View aria-hidden style={styles.stack}>
      {members.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName }) => (
        <View key={userId} style={styles.ring}>
          <Avatar id={userId} name={displayName} size={30} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  stack: { flexDirection: 'row', paddingLeft: spacing.lg, paddingRight: spacing.sm },
  ring: {
    marginLeft: -10,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.background,
  },
}));
