import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../contexts/RuntimeContext';
import { useJoinTeam } from '../../hooks/teams/useTeams';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Campaign } from '../../services/api/campaigns';
import type { Team } from '../../services/api/teams';
import { TeamAvatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';

interface Props {
  campaign: Campaign;
  team: Team;
  onOpen: (teamId: string) => void;
}

/** A team with its remaining capacity and, where the user can join it, a Join button. */
export function TeamRow({ campaign, team, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const overlays = useOverlays();
  const dateFormat = useDateFormat();
  const joinTeam = useJoinTeam(campaign);
  const { id, name, capacity } = team;
  const remainingCapacity = capacity - team.memberCount;
  const isMyTeam = campaign.myTeam?.id === id;
  const subtitleLines = [team.meetPlace, dateFormat.formatNearDateTime(team.meetAt)];
  if (remainingCapacity > 0) {
    subtitleLines.push(t('teams.placesLeft', { count: remainingCapacity, capacity }));
  }

  function handleJoined(): void {
    overlays.showToast(t('teams.joined', { name }));
    onOpen(id);
  }

  function renderTrailing(): ReactElement | null {
    if (isMyTeam) {
      return <Chip label={t('teams.yours')} tone="success" />;
    }
    if (remainingCapacity <= 0) {
      return <Chip label={t('teams.full')} tone="neutral" />;
    }
    return campaign.status === 'open' && !campaign.myTeam ? (
      <Button
        label={t('teams.join')}
        accessibilityLabel={t('teams.joinNamed', { name })}
        variant="tinted"
        size="compact"
        isLoading={joinTeam.isPending}
        onPress={() => joinTeam.mutate(id, { onSuccess: handleJoined })}
      />
    ) : null;
  }

  return (
    <ListRow
      leading={<TeamAvatar id={id} name={name} />}
      title={name}
      subtitle={subtitleLines.join('\n')}
      extraLabel={t('teams.yours')}
      trailing={renderTrailing()}
      onPress={isMyTeam ? () => onOpen(id) : undefined}
    />
  );
}
