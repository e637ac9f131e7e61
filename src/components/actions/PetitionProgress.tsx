import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TextVariant } from '../../constants/theme';
import type { Petition } from '../../services/api/petitions';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { RollingCount } from '../ui/RollingCount';
import { Text } from '../ui/Text';
import { describeSignatures } from './petitionText';

interface Props {
  petition: Petition;
  countVariant: TextVariant;
}

export function PetitionProgress({ petition, countVariant }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, signatureCount, goal } = petition;
  return (
    // The key keeps a recycled list cell from animating between two petitions' counts.
    <Column key={id} accessible aria-label={describeSignatures(petition)} gap="sm">
      <ProgressBar value={signatureCount} total={goal} />
      <Row wrap gap="xs" style={styles.count}>
        <RollingCount count={signatureCount} variant={countVariant} color="primary" />
        <Text variant="meta" color="textMuted">
          {t('petitions.ofGoal', { count: goal })}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  count: { alignItems: 'baseline' },
});
