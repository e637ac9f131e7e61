import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordListScreen } from '../../components/organizer/RecordListScreen';
import { ListRow } from '../../components/ui/ListRow';
import { useRecordSearch } from '../../hooks/organizer/useRecordSearch';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { ScreenProps } from '../../navigation/stack';
import type { Schemas } from '../../services/api/types';

export function PostListScreen({ navigation }: ScreenProps<'PostList'>): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  return (
    <RecordListScreen
      kind="post"
      source={useRecordSearch<Schemas['PostRead']>('/posts')}
      action={{ label: t('records.post.new'), onPress: () => navigation.navigate('PostForm', {}) }}
      renderRow={({ id, title, publishedAt, likeCount, commentCount }) => (
        <ListRow
          title={title}
          subtitle={[
            dateFormat.formatDay(publishedAt),
            t('records.post.likes', { count: likeCount }),
            t('records.post.comments', { count: commentCount }),
          ].join(' · ')}
          onPress={() => navigation.navigate('PostForm', { id })}
        />
      )}
    />
  );
}
