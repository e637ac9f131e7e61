import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SplitRequest } from '../../services/api/planning';
import { DateField } from '../ui/DateField';
import { Column } from '../ui/Layout';
import { StepperRow } from '../ui/StepperRow';

export const MAX_TEAM_COUNT = 500;
const MAX_CAPACITY = 1000;

export type SplitValues = Required<Omit<SplitRequest, 'dryRun'>>;

interface Props {
  values: SplitValues;
  remainingDoors: number;
  existingTeamCount: number;
  onChange: (values: SplitValues) => void;
}

export function SplitOptions({
  values,
  remainingDoors,
  existingTeamCount,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const doorsPerTeam = remainingDoors / values.teamCount;
  const scope = existingTeamCount > 0 ? 'newTeams' : 'allTeams';
  return (
    <Column>
      <StepperRow
        label={t('splits.teamCount')}
        description={t('splits.doorsEach', { count: Math.ceil(doorsPerTeam) })}
        value={values.teamCount}
        min={1}
        max={MAX_TEAM_COUNT}
        onChange={teamCount => onChange({ ...values, teamCount })}
      />
      {values.teamCount > existingTeamCount && (
        <>
          <StepperRow
            label={t(`splits.capacity.${scope}`)}
            description={t('splits.doorsEach', {
              count: Math.ceil(doorsPerTeam / values.capacity),
            })}
            value={values.capacity}
            min={1}
            max={MAX_CAPACITY}
            onChange={capacity => onChange({ ...values, capacity })}
          />
          <DateField
            label={t(`splits.meetAt.${scope}`)}
            mode="datetime"
            value={new Date(values.meetAt)}
            onChange={date => onChange({ ...values, meetAt: date.toISOString() })}
          />
        </>
      )}
    </Column>
  );
}
