import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PetitionList } from '../components/actions/PetitionList';
import { StreetActionList } from '../components/actions/StreetActionList';
import { TabHeader } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { Segments } from '../components/ui/Segments';
import { spacing } from '../constants/theme';
import { usePetitions } from '../hooks/actions/usePetitions';
import { useStreetActions } from '../hooks/actions/useStreetActions';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';

export function ActionsScreen(): ReactElement {
  const { t } = useTranslation();
  const queries = { petitions: usePetitions(), streetActions: useStreetActions() };
  const [segment, setSegment] = useState<keyof typeof queries>('petitions');
  // QueryView refetches only the visible segment.
  useRefetchOnFocus(segment === 'petitions' ? queries.streetActions : queries.petitions);

  return (
    <Screen
      header={<TabHeader title={t('tabs.Actions')} />}
      savedAt={queries[segment].dataUpdatedAt}
    >
      <View style={styles.segments}>
        <Segments
          options={[
            { value: 'petitions', label: t('petitions.title') },
            { value: 'streetActions', label: t('streetActions.title') },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'petitions' ? (
        <PetitionList
          query={queries.petitions}
          onShowStreetActions={() => setSegment('streetActions')}
        />
      ) : (
        <StreetActionList
          query={queries.streetActions}
          onShowPetitions={() => setSegment('petitions')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
