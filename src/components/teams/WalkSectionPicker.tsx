import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useWalkSection } from '../../hooks/teams/useWalkSection';
import { countDoors } from '../../utils/walkSections';
import { ListRow } from '../ui/ListRow';
import { StepperRow } from '../ui/StepperRow';

const MAX_SECTION_COUNT = 99;

export function WalkSectionPicker({ teamId }: { teamId: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { section, buildings, setSection } = useWalkSection(teamId);
  const isDivided = section.count > 1;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const size = [
    t('splits.buildings', { count: buildings.length }),
    t('doorLogs.doors', { count: countDoors(buildings) }),
  ];
  return (
    <View>
      <ListRow
        title={isDivided ? t('walk.section', { ...section }) : t('walk.pickSection')}
        subtitle={isDivided ? size.join(' · ') : t('walk.pickSectionHint')}
        trailing={<Chevron size={20} color={colors.textMuted} />}
        hasChevron={false}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <StepperRow
          label={t('walk.sectionCount')}
          description={t('walk.sectionCountHint')}
          value={section.count}
          min={1}
          max={MAX_SECTION_COUNT}
          onChange={count => setSection({ count, number: Math.min(section.number, count) })}
        />
      )}
      {isExpanded && isDivided && (
        <StepperRow
          label={t('walk.sectionNumber')}
          description={buildings[0] && t('walk.startsAt', { address: buildings[0].address })}
          value={section.number}
          min={1}
          max={section.count}
          onChange={number => setSection({ ...section, number })}
        />
      )}
    </View>
  );
}
