import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Post } from '../../services/api/posts';
import { Avatar } from '../ui/Avatar';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function PostByline({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const name = post.authorName || t('feed.noAuthor');
  return (
    <Row accessible role="group">
      <Avatar id={post.authorId ?? name} name={name} size={32} />
      <Row fill wrap style={styles.texts}>
        <Text variant="label" style={styles.name}>
          {name}
        </Text>
        {post.authorName ? <Chip label={t('feed.organizer')} /> : null}
        <Text variant="meta" color="textMuted">
          {dateFormat.formatAge(post.publishedAt)}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { rowGap: 0 },
  name: { flexShrink: 1 },
});
