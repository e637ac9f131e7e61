import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useSpokenMessage } from '../../hooks/useSpokenMessage';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

interface Props {
  knocked: number;
  isRejected: boolean;
  onLogMore: () => void;
}

export function LogSavedCard({ knocked, isRejected, onLogMore }: Props): ReactElement {
  const { t } = useTranslation();
  const message = t(isRejected ? 'doorLogs.loggedButRejected' : 'doorLogs.logged', {
    count: knocked,
  });
  useSpokenMessage(message);
  return (
    <Column gap="md" style={styles.card}>
      <IconTile
        icon={isRejected ? TriangleAlert : DoorOpen}
        tone={isRejected ? 'danger' : 'primary'}
        shape="circle"
      />
      <Text role="heading" variant="title" align="center">
        {message}
      </Text>
      <Button label={t('doorLogs.logMore')} icon={Plus} variant="tinted" onPress={onLogMore} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
});
