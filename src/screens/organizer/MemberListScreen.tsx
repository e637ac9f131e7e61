import Ban from 'lucide-react-native/icons/ban';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordListScreen } from '../../components/organizer/RecordListScreen';
import { Avatar } from '../../components/ui/Avatar';
import { ListRow } from '../../components/ui/ListRow';
import { type MemberChange, useMemberChange } from '../../hooks/organizer/useMemberChange';
import { useRecordSearch } from '../../hooks/organizer/useRecordSearch';
import { useChoiceSheet } from '../../hooks/useChoiceSheet';
import type { User } from '../../services/api/users';

export function MemberListScreen(): ReactElement {
  const { t } = useTranslation();
  const askChoice = useChoiceSheet();
  const changeMember = useMemberChange();

  async function showMemberMenu({ id, displayName, email, role, suspended }: User): Promise<void> {
    const name = displayName || email;
    const roleChange = role === 'organizer' ? 'revoke' : 'grant';
    const accessChange = suspended ? 'restore' : 'suspend';
    const change = await askChoice<MemberChange>(name, [
      { value: roleChange, label: t(`records.member.${roleChange}.action`), icon: Wrench },
      {
        value: accessChange,
        label: t(`records.member.${accessChange}.action`),
        icon: Ban,
        isDestructive: !suspended,
      },
      {
        value: 'delete',
        label: t('records.member.delete.action'),
        icon: Trash2,
        isDestructive: true,
      },
    ]);
    if (change) {
      changeMember(change, id, name);
    }
  }

  return (
    <RecordListScreen
      kind="member"
      source={useRecordSearch<User>('/users')}
      renderRow={user => (
        <ListRow
          leading={<Avatar id={user.id} name={user.displayName} />}
          title={user.displayName || t('teams.unnamed')}
          subtitle={user.email}
          chips={[
            user.role === 'organizer' && { label: t('records.member.organizer') },
            user.suspended && { label: t('records.member.suspended'), tone: 'danger' },
          ]}
          onPress={() => showMemberMenu(user)}
        />
      )}
    />
  );
}
