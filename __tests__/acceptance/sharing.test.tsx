import { act } from '@testing-library/react-native';
import { createCampaign, openCampaign } from '../support/campaigns';
import { createEvent, createPost, openEvent } from '../support/feed';
import { launchApp } from '../support/phone';
import { apiUrl, createOrganizer } from '../support/server';
import { requestCode } from '../support/signIn';

let organizer;

beforeEach(async () => {
  organizer = await createOrganizer();
});

function openLink(phone, url) {
  act(() => phone.device.links.simulateIncomingUrl(url));
}

it("shares a post's title and link", async () => {
  const post = await createPost(organizer);
  const phone = await launchApp(organizer);

  await phone.pressButton('Share Heat bill');

  expect(phone.device.sharing.sharedMessages).toEqual([
    { title: 'Heat bill', message: `Heat bill\n${apiUrl}/share/posts/${post.id}` },
  ]);
});

it("shares an event's time and place", async () => {
  await createEvent(organizer, { startsAt: '2099-01-17T16:00Z', endsAt: '2099-01-17T18:00Z' });
  const phone = await launchApp(organizer);
  await openEvent(phone);

  await phone.pressButton('Share Rally');

  expect(phone.device.sharing.sharedMessages[0].message).toContain(
    'Sat, Jan 17, 2099 · 11:00\u00A0AM · Marcus Garvey Park',
  );
});

it("shares a campaign's name and link", async () => {
  const campaign = await createCampaign(organizer);
  const phone = await launchApp(organizer);
  await openCampaign(phone);

  await phone.pressButton('Share Warm Homes');

  expect(phone.device.sharing.sharedMessages[0].message).toBe(
    `Warm Homes\nCome knock on doors with us.\n${apiUrl}/share/campaigns/${campaign.id}`,
  );
});

it('copies a link whose page opens the post in the app', async () => {
  await createPost(organizer);
  const phone = await launchApp(organizer);
  await phone.pressButton('Copy link to Heat bill');
  const page = await (await fetch(phone.device.sharing.clipboardText)).text();

  openLink(phone, /stoopside:[^"]+/.exec(page)[0]);

  expect(await phone.findByRole('heading', { name: 'Heat bill' })).toBeOnTheScreen();
});

it('returns to For You from the link that launched the app', async () => {
  const campaign = await createCampaign(organizer);
  const phone = await launchApp(organizer);
  openLink(phone, `stoopside://campaigns/${campaign.id}`);
  await phone.findByRole('heading', { name: 'Warm Homes' });

  await phone.pressButton('Back');

  expect(await phone.findByText('No news yet')).toBeOnTheScreen();
});

it('resumes a link after sign-in and profile setup', async () => {
  const event = await createEvent(organizer);
  const phone = await launchApp();
  openLink(phone, `stoopside://events/${event.id}`);

  await phone.enterText('6-digit code', await requestCode(phone));
  await phone.enterText('Display name', 'Maya Brooks');
  await phone.pressButton('Continue');

  expect(await phone.findByRole('heading', { name: 'Rally' })).toBeOnTheScreen();
});
