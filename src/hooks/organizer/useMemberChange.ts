import { useTranslation } from 'react-i18next';
import { updateMember } from '../../services/api/members';
import { useServerCommand } from '../useServerCommand';

const MEMBER_UPDATES = {
  grant: { role: 'organizer' },
  revoke: { role: 'volunteer' },
  suspend: { suspended: true },
  restore: { suspended: false },
} as const;

export type MemberChange = keyof typeof MEMBER_UPDATES;

/** Returns a function that changes a member's role or suspension, after a confirmation. */
export function useMemberChange(): (change: MemberChange, userId: string, name: string) => void {
  const { t } = useTranslation();
  const { runCommand } = useServerCommand();
  return (change, userId, name) =>
    runCommand({
      confirmation: {
        title: t(`records.member.${change}.title`, { name }),
        message: t(`records.member.${change}.message`),
        confirmLabel: t(`records.member.${change}.action`),
        isDestructive: change === 'suspend' || change === 'revoke',
      },
      sendRequest: http => updateMember(http, userId, MEMBER_UPDATES[change]),
    });
}
