import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../contexts/ThemeContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { PostComment } from '../../services/api/comments';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const AVATAR_SIZE = 32;

interface Props {
  comment: PostComment;
  onPressOptions: (comment: PostComment) => void;
}

export function CommentRow({ comment, onPressOptions }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dateFormat = useDateFormat();
  const { userId, authorName: name } = comment;

  if (comment.deleted || userId === null || name === null) {
    return (
      <Text variant="meta" color="textMuted" style={styles.removed}>
        {t('comments.removed')}
      </Text>
    );
  }
  return (
    <Row style={styles.row}>
      <Avatar id={userId} name={name} size={AVATAR_SIZE} />
      <Column fill>
        <Column accessible role="group" style={styles.bubble}>
          <Row wrap style={styles.byline}>
            <Text variant="label" style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {dateFormat.formatAge(comment.createdAt)}
            </Text>
          </Row>
          <Text variant="excerpt">{comment.text}</Text>
        </Column>
        <IconButton
          label={t('comments.options', { name })}
          icon={Ellipsis}
          color="textMuted"
          onPress={() => onPressOptions(comment)}
          style={styles.options}
        />
      </Column>
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  row: { alignItems: 'flex-start' },
  bubble: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  byline: { rowGap: 0, paddingRight: spacing.xl + spacing.sm },
  name: { flexShrink: 1 },
  options: { position: 'absolute', top: 0, right: 0, paddingBottom: spacing.sm },
  removed: { paddingLeft: AVATAR_SIZE + spacing.sm + spacing.md },
}));
