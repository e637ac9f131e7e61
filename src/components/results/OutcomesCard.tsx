import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { Results } from '../../services/api/planning';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const OUTCOMES = [
  { key: 'answered', color: 'success' },
  { key: 'notHome', color: 'statusTodo' },
  { key: 'refused', color: 'danger' },
] as const;

export function OutcomesCard({ outcomes }: Pick<Results, 'outcomes'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const recordedCount = outcomes.answered + outcomes.notHome + outcomes.refused;
  return (
    <Card>
      <Text role="heading" variant="row">
        {t('results.outcomes')}
      </Text>
      {recordedCount > 0 && (
        <>
          <Row aria-hidden style={styles.bar}>
            {OUTCOMES.filter(({ key }) => outcomes[key] > 0).map(({ key, color }) => (
              <View key={key} style={{ flex: outcomes[key], backgroundColor: colors[color] }} />
            ))}
          </Row>
          <Row spread wrap>
            {OUTCOMES.map(({ key, color }) => (
              <Text key={key} variant="meta" color="textMuted">
                <Text variant="label" color={color}>
                  {Math.round((outcomes[key] * 100) / recordedCount)}%
                </Text>{' '}
                {t(`results.${key}`)}
              </Text>
            ))}
          </Row>
        </>
      )}
      {outcomes.unrecorded > 0 && (
        <Text variant="meta" color="textMuted">
          {t('results.unrecorded', { count: outcomes.unrecorded })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, gap: 2, alignItems: 'stretch', borderRadius: radii.pill, overflow: 'hidden' },
});
