import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { AppearancePreference } from '../../store/settingsStore';
import { Column } from '../ui/Layout';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';

const PREFERENCES: AppearancePreference[] = ['system', 'light', 'dark'];

export function AppearancePicker(): ReactElement {
  const { t } = useTranslation();
  const { settingsStore } = useRuntime();
  const preference = useStore(settingsStore, state => state.appearance);
  return (
    <Column gap="sm">
      <Text role="heading" variant="row">
        {t('profile.appearance')}
      </Text>
      <Segments
        options={PREFERENCES.map(value => ({ value, label: t(`profile.appearances.${value}`) }))}
        value={preference}
        onChange={appearance => settingsStore.setState({ appearance })}
      />
    </Column>
  );
}
