import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWalkSection } from '../../hooks/teams/useWalkSection';
import { countDoors } from '../../utils/walkSections';
import { RowGroup } from '../ui/Card';
import { StepperRow } from '../ui/StepperRow';

const MAX_SECTION_COUNT = 99;

export function WalkSectionPicker({ teamId }: { teamId: string }): ReactElement {
  const { t } = useTranslation();
  const { section, buildings, setSection } = useWalkSection(teamId);
  const size = [
    t('splits.buildings', { count: buildings.length }),
    t('doorLogs.doors', { count: countDoors(buildings) }),
  ];
  return (
    <RowGroup>
      <StepperRow
        label={t('walk.sectionCount')}
        description={t('walk.sectionCountHint')}
        value={section.count}
        min={1}
        max={MAX_SECTION_COUNT}
        onChange={count => setSection({ count, number: Math.min(section.number, count) })}
      />
      {section.count > 1 && (
        <StepperRow
          label={t('walk.sectionNumber')}
          description={size.join(' · ')}
          value={section.number}
          min={1}
          max={section.count}
          onChange={number => setSection({ ...section, number })}
        />
      )}
    </RowGroup>
  );
}
