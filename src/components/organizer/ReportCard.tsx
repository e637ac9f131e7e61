import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useMemberChange } from '../../hooks/organizer/useMemberChange';
import { useServerCommand } from '../../hooks/useServerCommand';
import { deleteComment } from '../../services/api/comments';
import { dismissReports, type ReportedComment } from '../../services/api/moderation';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function ReportCard({ comment }: { comment: ReportedComment }): ReactElement {
  const { t } = useTranslation();
  const { id, userId } = comment;
  const removal = useServerCommand();
  const dismissal = useServerCommand();
  const changeMember = useMemberChange();
  const authorName = comment.authorName || t('teams.unnamed');

  function removeComment(): void {
    removal.runCommand({
      confirmation: {
        title: t('moderation.removeTitle'),
        message: t('moderation.removeMessage'),
        confirmLabel: t('lead.remove'),
        isDestructive: true,
      },
      sendRequest: http => deleteComment(http, id),
      successMessage: t('forms.deleted'),
    });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar id={userId} name={authorName} />}
        title={authorName}
        subtitle={t('moderation.onPost', { title: comment.postTitle })}
        chips={[
          { label: t('moderation.reportCount', { count: comment.reportCount }), tone: 'danger' },
        ]}
      />
      <Text style={styles.text}>{comment.text}</Text>
      <Button
        label={t('moderation.remove')}
        variant="destructive"
        isLoading={removal.isPending}
        onPress={removeComment}
      />
      <ButtonRow
        buttons={[
          {
            label: t('moderation.dismiss'),
            variant: 'outlined',
            isLoading: dismissal.isPending,
            onPress: () =>
              dismissal.runCommand({
                sendRequest: http => dismissReports(http, id),
                successMessage: t('moderation.dismissed'),
              }),
          },
          {
            label: t('moderation.suspendAuthor'),
            variant: 'outlined',
            onPress: () => changeMember('suspend', userId, authorName),
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.sm },
  text: { marginBottom: spacing.sm },
});
