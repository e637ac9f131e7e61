import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useProfile } from '../../hooks/profile/useProfile';
import { Avatar } from '../ui/Avatar';
import { Row, TextColumn } from '../ui/Layout';
import { MetaLine } from '../ui/MetaLine';
import { Text } from '../ui/Text';

export function ProfileHeader(): ReactElement {
  const { id, displayName, email, neighbourhood } = useProfile();
  return (
    <Row wrap gap="md">
      <Avatar id={id} name={displayName} size={64} />
      <TextColumn minWidth={130}>
        <Text variant="section">{displayName}</Text>
        <Text variant="meta" color="textMuted">
          {email}
        </Text>
        {neighbourhood ? <MetaLine icon={MapPin} text={neighbourhood} /> : null}
      </TextColumn>
    </Row>
  );
}
