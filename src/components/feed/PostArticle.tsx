import type { ReactElement } from 'react';
import type { Post } from '../../services/api/posts';
import { Divider } from '../ui/Card';
import { Column } from '../ui/Layout';
import { LinkedText } from '../ui/LinkedText';
import { Text } from '../ui/Text';
import { PostByline } from './PostByline';
import { PostEventLink } from './PostEventLink';
import { PostImage } from './PostImage';
import { PostReactions } from './PostReactions';

interface Props {
  post: Post;
  onPressComment: () => void;
}

export function PostArticle({ post, onPressComment }: Props): ReactElement {
  const { title, imageUrl, imageAspectRatio, featuredEvent } = post;
  return (
    <Column gap="xs">
      <Column gap="md">
        {imageUrl !== null && (
          <PostImage imageUrl={imageUrl} title={title} aspectRatio={imageAspectRatio ?? 1} />
        )}
        <Text role="heading" variant="title">
          {title}
        </Text>
        <PostByline post={post} />
        <LinkedText text={post.body} />
        {featuredEvent && <PostEventLink event={featuredEvent} />}
      </Column>
      <PostReactions post={post} onPressComment={onPressComment} />
      <Divider />
    </Column>
  );
}
