import { waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { getOutboxKey } from '../../src/services/runtime/storageKeys';

export async function createPost(organizer, fields = {}) {
  const body = { title: 'Heat bill', body: 'Bring your story.', ...fields };
  return (await organizer.api.post('/posts', body)).data;
}

export async function getPost(account, post) {
  return (await account.api.get(`/posts/${post.id}`)).data;
}

export async function createComment(account, post, text = 'Count me in.') {
  return (await account.api.post(`/posts/${post.id}/comments`, { text })).data;
}

/** The times of an event that starts and ends the given numbers of hours from now. */
export function buildEventTimes(startHours, endHours) {
  return {
    startsAt: dayjs().add(startHours, 'hour').toISOString(),
    endsAt: dayjs().add(endHours, 'hour').toISOString(),
  };
}

export async function createEvent(organizer, fields = {}) {
  const response = await organizer.api.post('/events', {
    title: 'Rally',
    description: 'Children welcome.',
    ...buildEventTimes(48, 50),
    placeName: 'Marcus Garvey Park',
    lat: 40.8044,
    lng: -73.9438,
    ...fields,
  });
  return response.data;
}

export async function openPost(phone) {
  await phone.pressButton(/^Heat bill\./);
  await phone.findByLabelText('Add a comment');
}

export async function sendComment(phone, text = 'Count me in.') {
  await phone.enterText('Add a comment', text);
  await phone.pressButton('Send comment');
}

export async function openEvent(phone) {
  await phone.pressTab('Events');
  await phone.pressButton(/^Rally, .* going$/);
  await phone.findByText('Children welcome.');
}

export function waitForOutboxLength(phone, account, expectedLength) {
  return waitFor(async () => {
    const text = await phone.device.storage.getItem(getOutboxKey(account.user.id));
    expect(JSON.parse(text).entries).toHaveLength(expectedLength);
  });
}
