import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../constants/icon';
import { useOverlays } from '../../contexts/RuntimeContext';
import type { PostComment } from '../../services/api/comments';
import { useProfile } from '../profile/useProfile';
import { type MenuAction, useActionMenu } from '../useChoiceSheet';
import { useBlockUser, useDeleteComment, useReportComment } from './useModeration';

/** Returns a function that shows what the user can do with a comment. Each action asks first. */
export function useCommentMenu(): (comment: PostComment) => void {
  const { t } = useTranslation();
  const overlays = useOverlays();
  const profile = useProfile();
  const showMenu = useActionMenu();
  const deletion = useDeleteComment();
  const report = useReportComment();
  const block = useBlockUser();

  return comment => {
    const { userId } = comment;
    const name = comment.authorName ?? '';
    const actions: MenuAction[] = [];

    function addAction(
      kind: 'report' | 'block' | 'delete',
      icon: IconComponent,
      onConfirm: () => void,
    ): void {
      const isDestructive = kind !== 'report';
      async function confirmAction(): Promise<void> {
        const isConfirmed = await overlays.askConfirmation({
          title: t(`comments.${kind}.title`, { name }),
          message: t(`comments.${kind}.message`),
          confirmLabel: t(`comments.${kind}.confirm`),
          isDestructive,
        });
        if (isConfirmed) {
          onConfirm();
        }
      }
      const label = t(`comments.${kind}.label`, { name });
      actions.push({ label, icon, isDestructive, onPress: confirmAction });
    }

    if (userId && userId !== profile.id) {
      addAction('report', Flag, () => report.mutate(comment.id));
      addAction('block', Ban, () => block.mutate(userId));
    }
    if (userId === profile.id || profile.role === 'organizer') {
      addAction('delete', Trash, () => deletion.mutate(comment));
    }
    showMenu(t('comments.menuTitle', { name }), actions);
  };
}
