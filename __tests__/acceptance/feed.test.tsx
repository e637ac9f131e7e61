import { fireEvent, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import {
  buildEventTimes,
  createEvent,
  createPost,
  getPost,
  openPost,
  sendComment,
  waitForOutboxLength,
} from '../support/feed';
import { createDevice, launchApp, launchApps, restartApp } from '../support/phone';
import { createAccount, createOrganizer } from '../support/server';

const UNLIKED = { name: 'Like Heat bill, 0 likes', selected: false };
const LIKED = { name: 'Like Heat bill, 1 like', selected: true };

let organizer;
let volunteer;

beforeEach(async () => {
  organizer = await createOrganizer();
  volunteer = await createAccount();
});

async function tapLike(phone, tapCount = 1) {
  await phone.findByRole('button', { name: /^Like Heat bill/ });
  for (let index = 0; index < tapCount; index += 1) {
    fireEvent.press(phone.getByRole('button', { name: /^Like Heat bill/ }));
  }
}

async function uploadImage() {
  const form = new FormData();
  const content = readFileSync('android/app/src/main/res/mipmap-mdpi/ic_launcher.png');
  form.append('file', new Blob([content]), 'poster.png');
  return (await organizer.api.post('/files', form)).data;
}

it('check 2: a like and a comment show 1/1, and a second device sees both after a refresh', async () => {
  await createPost(organizer);
  const [phone, secondPhone] = launchApps(
    await createDevice(volunteer),
    await createDevice(organizer),
  );
  await secondPhone.findByRole('button', UNLIKED);
  const commented = { name: 'Comment on Heat bill, 1 comment' };

  await openPost(phone);
  await tapLike(phone);
  await sendComment(phone);

  expect(await phone.findByRole('button', commented)).toBeOnTheScreen();
  await waitForOutboxLength(phone, volunteer, 0);
  expect(await phone.findByRole('button', LIKED)).toBeOnTheScreen();
  await secondPhone.pullToRefresh();
  expect(await secondPhone.findByRole('button', { name: LIKED.name })).toBeOnTheScreen();
  expect(secondPhone.getByRole('button', commented)).toBeOnTheScreen();
});

it('shows the first post after a pull on "No news yet"', async () => {
  const phone = await launchApp(organizer);
  await phone.findByText('No news yet');
  await createPost(organizer);

  await phone.pullToRefresh();

  expect(await phone.findByText('Heat bill')).toBeOnTheScreen();
});

it('pins only featured events that have not ended', async () => {
  await createEvent(organizer, { title: 'Upcoming', featured: true });
  await createEvent(organizer, { title: 'Over', featured: true, ...buildEventTimes(-2, -1) });
  await createEvent(organizer, { title: 'Plain' });

  const phone = await launchApp(volunteer);

  expect(await phone.findByText('Upcoming')).toBeOnTheScreen();
  expect(phone.queryByText(/^(Over|Plain)$/)).toBeNull();
});

it('opens the event that a post features', async () => {
  await createPost(organizer, { featuredEventId: (await createEvent(organizer)).id });
  const phone = await launchApp(volunteer);

  await phone.pressButton(/^Rally/);

  expect(await phone.findByText('Children welcome.')).toBeOnTheScreen();
});

it('opens a web address in a post', async () => {
  await createPost(organizer, { body: 'Read https://example.org/bill, not tel:311.' });
  const phone = await launchApp(volunteer);
  await openPost(phone);

  fireEvent.press(phone.getByRole('link'));

  expect(phone.device.links.openedUrls).toEqual(['https://example.org/bill']);
});

it('shows a seen image after an offline restart', async () => {
  await createPost(organizer, { imageUrl: (await uploadImage()).url });
  const phone = await launchApp(volunteer);
  await phone.findByLabelText('Image for Heat bill');
  await phone.setDeviceState({ isOnline: false });

  const restartedPhone = await restartApp(phone);

  expect(await restartedPhone.findByLabelText('Image for Heat bill')).toBeOnTheScreen();
});

it('says that an opened post was deleted', async () => {
  const post = await createPost(organizer);
  const phone = await launchApp(volunteer);
  await openPost(phone);
  await organizer.api.delete(`/posts/${post.id}`);

  await phone.pullToRefresh();

  expect(await phone.findByText('No longer here')).toBeOnTheScreen();
});

describe('likes', () => {
  let post;
  let phone;

  beforeEach(async () => {
    post = await createPost(organizer);
    phone = await launchApp(volunteer);
    await phone.findByRole('button', UNLIKED);
  });

  it.each([
    [10, 0, UNLIKED],
    [11, 1, LIKED],
  ])('settles %i quick taps on %i', async (tapCount, likeCount, expectedButton) => {
    await tapLike(phone, tapCount);

    await waitForOutboxLength(phone, volunteer, 0);
    expect((await getPost(volunteer, post)).likeCount).toBe(likeCount);
    expect(await phone.findByRole('button', expectedButton)).toBeOnTheScreen();
  });

  it('keeps an offline like through a restart', async () => {
    await phone.setDeviceState({ isOnline: false });
    await tapLike(phone);
    await waitForOutboxLength(phone, volunteer, 1);

    const restartedPhone = await restartApp(phone);

    expect(await restartedPhone.findByRole('button', LIKED)).toBeOnTheScreen();
  });

  it('sends only the last of the taps made offline', async () => {
    const sendRequest = jest.spyOn(phone.device.network, 'interceptRequest');
    await phone.setDeviceState({ isOnline: false });
    await tapLike(phone, 3);
    await waitForOutboxLength(phone, volunteer, 1);

    await phone.setDeviceState({ isOnline: true });

    await waitForOutboxLength(phone, volunteer, 0);
    const likeCalls = sendRequest.mock.calls.filter(([request]) => request.url.endsWith('/like'));
    expect(likeCalls.map(([request]) => request.method)).toEqual(['put']);
  });

  it('drops the like of a deleted post without a message', async () => {
    await phone.setDeviceState({ isOnline: false });
    await tapLike(phone);
    await organizer.api.delete(`/posts/${post.id}`);

    await phone.setDeviceState({ isOnline: true });

    await waitForOutboxLength(phone, volunteer, 0);
    expect(phone.queryByRole('alert')).toBeNull();
  });

  it('ignores a slow feed response that was read before the like', async () => {
    let releaseResponse;
    phone.device.network.interceptRequest = async (request, sendRequest) => {
      const response = await sendRequest();
      if (request.url === '/posts' && !releaseResponse) {
        await new Promise(resolve => (releaseResponse = resolve));
      }
      return response;
    };
    await phone.pressTab('Events');
    await phone.pressTab('For You');
    await waitFor(() => expect(releaseResponse).toBeDefined());
    await tapLike(phone);
    await waitForOutboxLength(phone, volunteer, 0);

    releaseResponse();
    await phone.setDeviceState({ isOnline: false });

    expect(await (await restartApp(phone)).findByRole('button', LIKED)).toBeOnTheScreen();
  });
});
