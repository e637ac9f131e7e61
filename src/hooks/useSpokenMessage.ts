import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `message` when it appears or changes, unless its screen is covered. */
export function useSpokenMessage(message: string | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const isCovered = navigation?.isFocused() === false;
    if (message && !isCovered) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [navigation, message]);
}
