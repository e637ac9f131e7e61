import { act } from '@testing-library/react-native';
import { createComment, createPost, openPost } from '../support/feed';
import { launchApp } from '../support/phone';
import { createOrganizer } from '../support/server';

it('shows the dialogs of a screen that a link opened over a sheet', async () => {
  const organizer = await createOrganizer();
  const post = await createPost(organizer);
  await createComment(organizer, post);
  const phone = await launchApp(organizer);
  await openPost(phone);
  await phone.pressButton(`Options for the comment by ${organizer.user.displayName}`);
  await phone.findByRole('button', { name: 'Delete comment' });

  act(() => phone.device.links.simulateIncomingUrl(`stoopside://posts/${post.id}`));
  await phone.enterText('Add a comment', 'Count me');
  await phone.pressButton('Back');

  expect(await phone.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});
