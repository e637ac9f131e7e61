import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import type { TeamMember } from '../../services/api/teams';
import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { ListRow } from '../ui/ListRow';

export function MemberRow({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const name = member.displayName || t('teams.unnamed');
  return (
    <ListRow
      leading={<Avatar id={member.userId} name={name} />}
      title={member.userId === userId ? t('teams.you', { name }) : name}
      trailing={member.isLead && <Chip label={t('teams.lead')} />}
    />
  );
}
