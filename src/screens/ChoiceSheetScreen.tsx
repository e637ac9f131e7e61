import { StackActions, useIsFocused } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../components/ui/Card';
import { IconButton } from '../components/ui/IconButton';
import { Column, Row } from '../components/ui/Layout';
import { ListRow } from '../components/ui/ListRow';
import { NoMatches } from '../components/ui/NoMatches';
import { SearchField } from '../components/ui/SearchField';
import { Text } from '../components/ui/Text';
import { spacing } from '../constants/theme';
import { useOverlays } from '../contexts/RuntimeContext';
import { createStyles, useTheme } from '../contexts/ThemeContext';
import type { ScreenProps } from '../navigation/stack';
import { matchesSearch } from '../utils/text';

/** The native sheet that useChoiceSheet opens. */
export function ChoiceSheetScreen({ navigation, route }: ScreenProps<'ChoiceSheet'>): ReactElement {
  const { isLongList } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const overlays = useOverlays();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const maxHeight = useWindowDimensions().height * 0.9;
  const [sheet] = useState(() => overlays.store.getState().sheet);
  const [search, setSearch] = useState('');
  const chosenIndex = useRef<number | null>(null);
  // Resolved on unmount, so that a swipe or the back button also answers the caller.
  useEffect(() => () => sheet?.resolve(chosenIndex.current), [sheet]);
  useEffect(() => overlays.trackPresentedSheet(), [overlays]);
  // A link or a notification can push a screen. Left beneath it, the sheet would block its dialogs.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      const target = navigation.getState().key;
      navigation.dispatch({ ...StackActions.pop(), source: route.key, target });
    }
  }, [isFocused, navigation, route.key]);
  const choices = sheet?.choices.map((choice, index) => ({ ...choice, index }));

  function selectChoice(index: number): void {
    if (chosenIndex.current === null) {
      chosenIndex.current = index;
      navigation.goBack();
    }
  }

  return (
    <FlatList
      testID="choice-sheet"
      style={{ maxHeight }}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      data={choices?.filter(choice => matchesSearch(choice.label, search))}
      keyExtractor={choice => String(choice.index)}
      renderItem={({ item }) => (
        <ListRow
          title={item.label}
          subtitle={item.description}
          icon={item.icon}
          isDestructive={item.isDestructive}
          isSelected={item.isSelected}
          hasChevron={false}
          trailing={item.isSelected && <Check size={22} color={colors.primary} />}
          onPress={() => selectChoice(item.index)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={NoMatches}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <Row>
            <Text role="heading" variant="section" style={styles.title}>
              {sheet?.title}
            </Text>
            <IconButton
              label={t('common.close')}
              icon={X}
              background="surfaceMuted"
              onPress={navigation.goBack}
            />
          </Row>
          {isLongList && (
            <SearchField label={t('common.search')} value={search} onChange={setSearch} />
          )}
        </Column>
      }
    />
  );
}

const useStyles = createStyles(colors => ({
  content: { padding: spacing.lg, backgroundColor: colors.surface },
  header: { paddingBottom: spacing.sm },
  title: { flex: 1 },
}));
