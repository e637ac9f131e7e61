import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../ui/Layout';
import { StatusMark } from '../ui/StatusMark';
import { Text } from '../ui/Text';

const STATUSES = ['todo', 'started', 'done'] as const;

export const StatusLegend = memo((): ReactElement => {
  const { t } = useTranslation();
  return (
    <Row aria-hidden gap="lg" wrap>
      {STATUSES.map(status => (
        <Row key={status} gap="xs">
          <StatusMark status={status} size={16} />
          <Text variant="meta" color="textMuted">
            {t(`buildings.status.${status}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
});
