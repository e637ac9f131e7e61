import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamChoices } from '../../hooks/organizer/useTeamChoices';
import { SelectField, type SelectFieldProps } from '../ui/SelectField';

const NEW_TEAM = 'new';

interface Props extends Pick<SelectFieldProps, 'value' | 'onChange' | 'error'> {
  campaignId: string;
  /** Set by the team form that "New team" opens, when it returns. */
  createdTeamId: string | undefined;
}

export function BuildingTeamField({
  campaignId,
  createdTeamId,
  onChange,
  ...selectProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const teamChoices = useTeamChoices(campaignId);
  const selectCreatedTeam = useEffectEvent(onChange);
  useEffect(() => {
    if (createdTeamId) {
      selectCreatedTeam(createdTeamId);
    }
  }, [createdTeamId]);

  return (
    <SelectField
      label={t('records.building.team')}
      choices={[
        { value: null, label: t('records.building.noTeam') },
        { value: NEW_TEAM, label: t('records.team.new') },
        ...teamChoices,
      ]}
      onChange={teamId =>
        teamId === NEW_TEAM
          ? navigation.navigate('TeamForm', { campaignId, isForBuilding: true })
          : onChange(teamId)
      }
      {...selectProps}
    />
  );
}
