import { createComment, createPost, getPost, openPost, sendComment } from '../support/feed';
import { launchApp } from '../support/phone';
import { createAccount, createOrganizer } from '../support/server';

let organizer;
let volunteer;
let post;

beforeEach(async () => {
  organizer = await createOrganizer();
  volunteer = await createAccount();
  post = await createPost(organizer);
});

async function launchOnPost(account) {
  const phone = await launchApp(account);
  await openPost(phone);
  return phone;
}

async function openCommentMenu(reader, author) {
  await createComment(author, post);
  const phone = await launchOnPost(reader);
  await phone.pressButton(`Options for the comment by ${author.user.displayName}`);
  return phone;
}

it('moves a sent comment from the composer to the thread', async () => {
  const phone = await launchOnPost(volunteer);

  await sendComment(phone);

  await phone.findByText('Comment posted');
  expect(await phone.findByText('Count me in.')).toBeOnTheScreen();
  expect(phone.getByLabelText('Add a comment')).toHaveDisplayValue('');
});

it('posts a comment of 1,000 emoji', async () => {
  const phone = await launchOnPost(volunteer);

  await sendComment(phone, '🏠'.repeat(1000));

  expect(await phone.findByText('🏠'.repeat(1000))).toBeOnTheScreen();
});

it('refuses a comment of 1,001 characters', async () => {
  const phone = await launchOnPost(volunteer);

  await phone.enterText('Add a comment', 'x'.repeat(1001));

  expect(await phone.findByText('Use at most 1,000 characters.')).toBeOnTheScreen();
  expect(phone.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

it('keeps the text of a comment that could not be sent', async () => {
  const phone = await launchOnPost(volunteer);
  await phone.setDeviceState({ isOnline: false });

  await sendComment(phone);

  expect(await phone.findByRole('alert', { name: /You're offline/ })).toBeOnTheScreen();
  expect(phone.getByLabelText('Add a comment')).toHaveDisplayValue('Count me in.');
});

it('asks before an unsent comment is discarded', async () => {
  const phone = await launchOnPost(volunteer);
  await phone.enterText('Add a comment', 'Count me');

  await phone.pressButton('Back');
  await phone.pressButton('Keep editing');

  expect(phone.getByLabelText('Add a comment')).toHaveDisplayValue('Count me');
});

it('posts once when a send whose response was lost is retried', async () => {
  const phone = await launchOnPost(volunteer);
  let sendCount = 0;
  phone.device.network.interceptRequest = async (request, sendRequest) => {
    const response = await sendRequest();
    if (request.method === 'post' && ++sendCount === 1) {
      throw new Error('response was lost');
    }
    return response;
  };
  await sendComment(phone);
  await phone.findByRole('alert', { name: /You're offline/ });

  await phone.pressButton('Send comment');

  await phone.findByText('Comment posted');
  expect((await getPost(volunteer, post)).commentCount).toBe(1);
});

it.each(['author', 'organizer'])('lets the %s delete a comment', async role => {
  const phone = await openCommentMenu(role === 'author' ? volunteer : organizer, volunteer);

  await phone.pressButton('Delete comment');
  await phone.pressButton('Delete');

  expect(await phone.findByText('Comment removed')).toBeOnTheScreen();
  expect(await phone.findByRole('button', { name: /, 0 comments$/ })).toBeOnTheScreen();
});

it("offers a volunteer no deletion of another's comment", async () => {
  const phone = await openCommentMenu(volunteer, organizer);

  await phone.findByRole('button', { name: 'Report to organizers' });

  expect(phone.queryByRole('button', { name: 'Delete comment' })).toBeNull();
});

it("puts a reported comment in the organizers' queue", async () => {
  const phone = await openCommentMenu(volunteer, await createAccount('Dev Patel'));

  await phone.pressButton('Report to organizers');
  await phone.pressButton('Report');

  await phone.findByText(/^Reported/);
  const queue = (await organizer.api.get('/reported-comments')).data;
  expect(queue.items).toMatchObject([{ authorName: 'Dev Patel', text: 'Count me in.' }]);
});

it("hides a blocked author's comments", async () => {
  const phone = await openCommentMenu(volunteer, await createAccount('Dev Patel'));

  await phone.pressButton('Block Dev Patel');
  await phone.pressButton('Block');

  expect(await phone.findByText('No comments yet')).toBeOnTheScreen();
});
