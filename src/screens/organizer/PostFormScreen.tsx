import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { attachmentSchema, FormFileField } from '../../components/form/FormFileField';
import { FormSelectField } from '../../components/form/FormSelectField';
import { FormTextField } from '../../components/form/FormTextField';
import type { RecordDefinition } from '../../components/organizer/RecordDefinition';
import { RecordFormScreen } from '../../components/organizer/RecordFormScreen';
import { useUpcomingEvents } from '../../hooks/organizer/useUpcomingEvents';
import { useDateFormat } from '../../hooks/useDateFormat';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/stack';
import type { Post } from '../../services/api/posts';
import { RecordEndpoint } from '../../services/api/records';
import type { Schemas } from '../../services/api/types';
import type { Choice } from '../../store/Overlays';
import { longTextSchema, titleSchema } from '../../utils/validation';

const schema = z.object({
  title: titleSchema,
  body: longTextSchema,
  imageUrl: attachmentSchema,
  featuredEventId: z.nullable(z.string()),
});

const definition: RecordDefinition<Post, z.infer<typeof schema>, Schemas['PostCreate']> = {
  kind: 'post',
  endpoint: new RecordEndpoint('/posts'),
  resolver: zodResolver(schema),
  buildValues: post => ({
    title: post?.title ?? '',
    body: post?.body ?? '',
    imageUrl: post?.imageUrl ? { url: post.imageUrl, kind: 'image' } : null,
    featuredEventId: post?.featuredEventId ?? null,
  }),
  buildBody: values => ({ ...values, imageUrl: values.imageUrl?.url ?? null }),
  describeDeletion: ({ title, likeCount, commentCount }) => ({
    name: title,
    message: t('records.post.deleteMessage', { likeCount, commentCount }),
  }),
};

export function PostFormScreen({ route }: ScreenProps<'PostForm'>): ReactElement {
  const dateFormat = useDateFormat();
  const upcomingEvents = useUpcomingEvents().data ?? [];

  /** The event that the post already features stays a choice after it is over. */
  function listEventChoices(post: Post | undefined): Choice<string | null>[] {
    const otherEvents = upcomingEvents.filter(event => event.id !== post?.featuredEventId);
    const events = post?.featuredEvent ? [post.featuredEvent, ...otherEvents] : otherEvents;
    return [
      { value: null, label: t('records.post.noEvent') },
      ...events.map(event => ({
        value: event.id,
        label: event.title,
        description: dateFormat.formatDateTime(event.startsAt),
      })),
    ];
  }

  return (
    <RecordFormScreen definition={definition} recordId={route.params.id}>
      {({ control }, post) => (
        <>
          <FormTextField control={control} name="title" label={t('organizer.fields.title')} />
          <FormTextField
            control={control}
            name="body"
            label={t('organizer.fields.text')}
            multiline
          />
          <FormFileField
            control={control}
            name="imageUrl"
            label={t('records.post.image')}
            kinds={['image']}
          />
          <FormSelectField
            control={control}
            name="featuredEventId"
            label={t('records.post.featuredEvent')}
            choices={listEventChoices(post)}
          />
        </>
      )}
    </RecordFormScreen>
  );
}
