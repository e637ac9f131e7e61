import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../contexts/ThemeContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Results } from '../../services/api/planning';
import { formatNumber } from '../../utils/text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row, TextColumn } from '../ui/Layout';
import { Text } from '../ui/Text';

const MAX_BAR_COUNT = 28;
const CHART_HEIGHT = 96;

type DayTotal = Results['days'][number];

export function DailyDoorsCard({ results }: { results: Results }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dateFormat = useDateFormat();
  const [isList, setIsList] = useState(false);
  const { days, today, doorsPerDayNeeded } = results;
  const bars = days.slice(-MAX_BAR_COUNT);
  const maxKnocked = Math.max(1, ...bars.map(bar => bar.knocked));
  const endBars = bars.filter((_, index) => index === 0 || index === bars.length - 1);

  function describeDay({ day, knocked }: DayTotal): string {
    return `${day === today ? t('time.today') : dateFormat.formatDay(day)}: ${formatNumber(knocked)}`;
  }

  const chart = (
    <Column accessible role="img" aria-label={bars.map(describeDay).join('; ')} gap="sm">
      <Row style={styles.chart}>
        {bars.map(({ day, knocked }) => (
          <View
            key={day}
            style={[
              styles.bar,
              day !== today && styles.pastBar,
              { height: (knocked / maxKnocked) * CHART_HEIGHT },
            ]}
          />
        ))}
      </Row>
      <Row spread wrap>
        {endBars.map(bar => (
          <Text key={bar.day} variant="caption" color="textMuted">
            {describeDay(bar)}
          </Text>
        ))}
      </Row>
    </Column>
  );
  const list = (
    <Column gap="xs">
      {[...days].reverse().map(total => (
        <Text key={total.day} variant="excerpt">
          {describeDay(total)}
        </Text>
      ))}
    </Column>
  );

  return (
    <Card>
      <Row wrap>
        <TextColumn minWidth={160}>
          <Text role="heading" variant="row">
            {t('results.doorsPerDay')}
          </Text>
          <Text variant="meta" color="textMuted">
            {doorsPerDayNeeded === null
              ? t('results.over')
              : t('results.pace', { count: doorsPerDayNeeded })}
          </Text>
        </TextColumn>
        {results.doorsKnocked > 0 && (
          <Button
            variant="link"
            size="compact"
            label={isList ? t('results.showChart') : t('results.showList')}
            onPress={() => setIsList(!isList)}
          />
        )}
      </Row>
      {results.doorsKnocked === 0 && <Text variant="excerpt">{t('results.noDoors')}</Text>}
      {results.doorsKnocked > 0 && (isList ? list : chart)}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  chart: { height: CHART_HEIGHT, alignItems: 'flex-end', gap: 4 },
  bar: {
    flex: 1,
    minHeight: 2,
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.primary,
  },
  pastBar: { opacity: 0.58 },
}));
