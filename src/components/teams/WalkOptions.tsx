import { useNavigation } from '@react-navigation/native';
import ArrowDown01 from 'lucide-react-native/icons/arrow-down-0-1';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWalkSection } from '../../hooks/teams/useWalkSection';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { WalkSectionPicker } from './WalkSectionPicker';

interface Props {
  teamId: string;
  isAddressOrder: boolean;
  onAddressOrderChange: (isAddressOrder: boolean) => void;
}

export function WalkOptions({ teamId, isAddressOrder, onAddressOrderChange }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { section } = useWalkSection(teamId);
  return (
    <Column gap="md">
      <Row spread>
        <Button
          label={section.count > 1 ? t('walk.section', { ...section }) : t('walk.pickSection')}
          variant="tinted"
          size="compact"
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.sectionButton}
        />
        <Row>
          <IconButton
            label={t('walk.addressOrder')}
            icon={ArrowDown01}
            color={isAddressOrder ? 'onPrimary' : 'text'}
            background={isAddressOrder ? 'primary' : 'surfaceMuted'}
            isChecked={isAddressOrder}
            onPress={() => onAddressOrderChange(!isAddressOrder)}
          />
          <IconButton
            label={t('walk.map')}
            icon={MapIcon}
            background="surfaceMuted"
            onPress={() => navigation.navigate('WalkMap', { teamId })}
          />
        </Row>
      </Row>
      {isExpanded && <WalkSectionPicker teamId={teamId} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  sectionButton: { flexShrink: 1 },
});
