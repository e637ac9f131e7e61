import { useTranslation } from 'react-i18next';
import { deleteMember, updateMember } from '../../services/api/members';
import { useServerCommand } from '../useServerCommand';

const MEMBER_UPDATES = {
  grant: { role: 'organizer' },
  revoke: { role: 'volunteer' },
  suspend: { suspended: true },
  restore: { suspended: false },
} as const;

export type MemberChange = keyof typeof MEMBER_UPDATES | 'delete';

/** Returns a function that changes or deletes a member's account, after a confirmation. */
export function useMemberChange(): (change: MemberChange, userId: string, name: string) => void {
  const { t } = useTranslation();
  const { runCommand } = useServerCommand();
  return (change, userId, name) =>
    runCommand({
      confirmation: {
        title: t(`records.member.${change}.title`, { name }),
        message: t(`records.member.${change}.message`),
        confirmLabel: t(`records.member.${change}.action`),
        isDestructive: change !== 'grant' && change !== 'restore',
      },
      sendRequest: http =>
        change === 'delete'
          ? deleteMember(http, userId)
          : updateMember(http, userId, MEMBER_UPDATES[change]),
    });
}
