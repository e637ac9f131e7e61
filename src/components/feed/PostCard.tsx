import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Post } from '../../services/api/posts';
import { ShareButtons } from '../sharing/ShareButtons';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PostByline } from './PostByline';
import { PostEventLink } from './PostEventLink';
import { PostImage } from './PostImage';
import { PostReactions } from './PostReactions';

const MAX_EXCERPT_LENGTH = 240;
/** A taller image is cropped in the feed, and whole in the post. */
const MIN_ASPECT_RATIO = 1;

function buildExcerpt(body: string): string {
  const characters = Array.from(body.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return characters.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

export function PostCard({ post }: { post: Post }): ReactElement {
  const navigation = useNavigation();
  const { id, title, imageUrl, featuredEvent } = post;
  const excerpt = buildExcerpt(post.body);
  const aspectRatio = Math.max(post.imageAspectRatio ?? 1, MIN_ASPECT_RATIO);
  const openPost = (): void => navigation.navigate('PostDetail', { postId: id });

  return (
    <Column style={styles.card}>
      <Column gap="md">
        <PostByline post={post} />
        <Touchable label={`${title}. ${excerpt}`} onPress={openPost} style={styles.summary}>
          {imageUrl !== null && (
            <PostImage imageUrl={imageUrl} title={title} aspectRatio={aspectRatio} />
          )}
          <Column>
            <Text variant="subsection">{title}</Text>
            <Text variant="excerpt" color="textMuted" numberOfLines={imageUrl ? 2 : 3}>
              {excerpt}
            </Text>
          </Column>
        </Touchable>
        {featuredEvent && <PostEventLink event={featuredEvent} />}
      </Column>
      <PostReactions post={post} onPressComment={openPost}>
        <ShareButtons kind="posts" id={id} title={title} color="textMuted" />
      </PostReactions>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: spacing.md, paddingBottom: 2 },
  summary: { gap: spacing.md },
});
