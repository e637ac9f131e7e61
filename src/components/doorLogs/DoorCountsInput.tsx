import DoorClosed from 'lucide-react-native/icons/door-closed';
import Hand from 'lucide-react-native/icons/hand';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { DoorCounts } from '../../services/api/doorLogs';
import { Card } from '../ui/Card';
import { Column, Row, TextColumn } from '../ui/Layout';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';

const MAX_DOORS_PER_LOG = 9999;
const MAX_DOORS_PER_OUTCOME = 999;
const OUTCOMES = [
  { name: 'answered', Icon: MessageCircle },
  { name: 'notHome', Icon: DoorClosed },
  { name: 'refused', Icon: Hand },
] as const;

function sumOutcomes({ answered, notHome, refused }: DoorCounts): number {
  return answered + notHome + refused;
}

interface Props {
  counts: DoorCounts;
  outcomesPrompt: string;
  onChange: (counts: DoorCounts) => void;
}

/** Raising an outcome raises the doors knocked with it, so the counts are always valid. */
export function DoorCountsInput({ counts, outcomesPrompt, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function changeCounts(changes: Partial<DoorCounts>): void {
    const nextCounts = { ...counts, ...changes };
    onChange({ ...nextCounts, knocked: Math.max(nextCounts.knocked, sumOutcomes(nextCounts)) });
  }

  return (
    <Column gap="sm">
      <Text aria-hidden variant="row" align="center">
        {t('doorLogs.knocked')}
      </Text>
      <Stepper
        label={t('doorLogs.knocked')}
        size="large"
        value={counts.knocked}
        min={Math.max(1, sumOutcomes(counts))}
        max={MAX_DOORS_PER_LOG}
        onChange={knocked => changeCounts({ knocked })}
      />
      <Text variant="meta" color="textMuted">
        {outcomesPrompt}
      </Text>
      <Card style={styles.outcomes}>
        {OUTCOMES.map(({ name, Icon }) => (
          <Row key={name} wrap>
            <Icon size={22} color={colors.primary} />
            <TextColumn aria-hidden minWidth={78}>
              <Text variant="row">{t(`doorLogs.${name}`)}</Text>
            </TextColumn>
            <Stepper
              label={t(`doorLogs.${name}`)}
              value={counts[name]}
              min={0}
              max={MAX_DOORS_PER_OUTCOME}
              onChange={count => changeCounts({ [name]: count })}
            />
          </Row>
        ))}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  outcomes: { gap: spacing.sm, paddingVertical: spacing.sm },
});
