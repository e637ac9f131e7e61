import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Petition } from '../../services/api/petitions';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Column, Row, TextColumn } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PetitionProgress } from './PetitionProgress';
import { describeClosing, describeSignatures } from './petitionText';

export function PetitionCard({ petition }: { petition: Petition }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { id, title, isSigned, isClosed } = petition;
  const closing = describeClosing(petition, useDateFormat());
  const labelParts = [
    title,
    isSigned && t('petitions.signed'),
    isClosed && t('petitions.closed'),
    closing,
    describeSignatures(petition),
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PetitionDetail', { petitionId: id })}
    >
      <Card>
        <Row wrap={isSigned || isClosed} style={styles.heading}>
          <TextColumn gap="xs" minWidth={160}>
            <Text variant="subsection">{title}</Text>
            <Text variant="meta" color="textMuted">
              {closing}
            </Text>
          </TextColumn>
          <Column gap="xs" style={styles.status}>
            {isSigned && <Chip label={t('petitions.signed')} tone="success" icon={Check} />}
            {isClosed && <Chip label={t('petitions.closed')} tone="neutral" />}
            {!isSigned && !isClosed && <ChevronRight size={20} color={colors.textMuted} />}
          </Column>
        </Row>
        <PetitionProgress petition={petition} countVariant="subsection" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  status: { alignItems: 'flex-end' },
});
