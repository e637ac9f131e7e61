import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Newspaper from 'lucide-react-native/icons/newspaper';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { TabList } from '../components/ui/TabList';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { radii, spacing } from '../constants/theme';
import { createStyles, useTheme } from '../contexts/ThemeContext';
import type { TabParams } from './stack';

/** In the order of the navigator's screens. */
const TABS = [
  { name: 'ForYou', Icon: Newspaper },
  { name: 'Events', Icon: CalendarDays },
  { name: 'DoorToDoor', Icon: DoorOpen },
  { name: 'Actions', Icon: Megaphone },
  { name: 'Profile', Icon: UserRound },
] as const;

/** Android draws boxShadow from API level 28. */
const HAS_BOX_SHADOW = Platform.OS !== 'android' || Platform.Version >= 28;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  function openTab(name: keyof TabParams, index: number): void {
    // A list in the open tab listens for this event, and scrolls to its top.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <TabList style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {TABS.map(({ name, Icon }, index) => {
        const isSelected = state.index === index;
        const isRaised = name === 'DoorToDoor';
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => openTab(name, index)}
            style={[styles.tab, isRaised && styles.raisedTab]}
          >
            {isRaised ? (
              <View style={styles.raisedCircle}>
                <Icon size={24} color={isSelected ? colors.lime : colors.onBlue} />
              </View>
            ) : (
              <Icon size={22} color={colors[color]} />
            )}
            <Text
              variant={isSelected ? 'chip' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
    borderTopWidth: HAS_BOX_SHADOW ? 0 : 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 10px ${colors.shadow}`,
  },
  tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
  raisedTab: { flex: 1.3, gap: 0 },
  raisedCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.blue,
  },
}));
