import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useAnimatedValue } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useLike } from '../../hooks/feed/useLike';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import type { Post } from '../../services/api/posts';
import { formatNumber } from '../../utils/text';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function LikeButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const isMotionReduced = useReduceMotion();
  const scale = useAnimatedValue(1);
  const color = isLiked ? 'danger' : 'textMuted';

  function handlePress(): void {
    toggleLike();
    if (!isLiked && !isMotionReduced) {
      scale.setValue(0.6);
      Animated.spring(scale, {
        toValue: 1,
        speed: 20,
        bounciness: 18,
        useNativeDriver: true,
      }).start();
    }
  }

  return (
    <Touchable
      label={t('feed.like', { title: post.title, count: likeCount })}
      aria-selected={isLiked}
      onPress={handlePress}
      style={styles.button}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <Heart
          size={22}
          color={colors[color]}
          fill={isLiked ? colors.danger : colors.transparent}
        />
      </Animated.View>
      <Text variant="meta" color={color}>
        {formatNumber(likeCount)}
      </Text>
    </Touchable>
  );
}

interface Props {
  post: Post;
  onPressComment: () => void;
  /** Icon buttons at the end of the row. */
  children?: ReactNode;
}

export function PostReactions({ post, onPressComment, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row style={styles.row}>
      <Row fill wrap gap="lg" style={styles.counts}>
        <LikeButton post={post} />
        <Touchable
          label={t('feed.comment', { title: post.title, count: post.commentCount })}
          onPress={onPressComment}
          style={styles.button}
        >
          <MessageCircle size={22} color={colors.textMuted} />
          <Text variant="meta" color="textMuted">
            {formatNumber(post.commentCount)}
          </Text>
        </Touchable>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The last icon, not its touch target, lines up with the gutter.
  row: { gap: 0, marginRight: -10 },
  counts: { rowGap: 0 },
  button: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
