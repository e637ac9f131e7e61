import { fireEvent, waitFor } from '@testing-library/react-native';
import { ONE_PIXEL_PNG } from '../support/files';
import {
  enterFields,
  launchOrganizerTools,
  listRecords,
  saveForm,
  tapMap,
} from '../support/organizer';
import { launchApp } from '../support/phone';
import { createAccount, createOrganizer } from '../support/server';

const PETITION = { title: 'Keep the heat on', body: 'All winter.', goal: 500 };
const EVENT_FIELDS = {
  Title: 'Rally',
  Place: 'The park',
  Latitude: '40,8043',
  Longitude: '-73,9436',
};

let organizer;

async function pickDate(phone, label, isoText) {
  await phone.pressButton(new RegExp(`^${label}, `));
  fireEvent.changeText(await phone.findByLabelText('Date picker'), isoText);
}

async function openPetitionForm() {
  const petition = (await organizer.api.post('/petitions', PETITION)).data;
  return {
    petition,
    phone: await launchOrganizerTools(organizer, /^Petitions/, /^Keep the heat on/),
  };
}

beforeEach(async () => {
  organizer = await createOrganizer();
});

it('check 11: a volunteer sees no Organizer tools, and a create request returns 403', async () => {
  const volunteer = await createAccount();
  const phone = await launchApp(volunteer);

  await phone.pressTab('Profile');

  await phone.findByRole('button', { name: 'Sign out' });
  expect(phone.queryByText('Organizer tools')).toBeNull();
  await expect(volunteer.api.post('/petitions', PETITION)).rejects.toMatchObject({ status: 403 });
});

it('creates an event from coordinates typed with a decimal comma', async () => {
  const phone = await launchOrganizerTools(organizer, /^Events,/, 'New event');
  await enterFields(phone, EVENT_FIELDS);

  await saveForm(phone, 'Create event');

  expect(await listRecords(organizer, '/events')).toMatchObject([{ lat: 40.8043, lng: -73.9436 }]);
});

it("moves an event's end with its start", async () => {
  const phone = await launchOrganizerTools(organizer, /^Events,/, 'New event');
  await enterFields(phone, EVENT_FIELDS);

  await pickDate(phone, 'Starts', '2099-01-16T11:00:00Z');
  await saveForm(phone, 'Create event');

  expect(await listRecords(organizer, '/events')).toMatchObject([
    { endsAt: '2099-01-16T13:00:00Z' },
  ]);
});

it("shows the server's error on its field as well as in the toast", async () => {
  const phone = await launchOrganizerTools(organizer, /^Events,/, 'New event');
  await enterFields(phone, EVENT_FIELDS);
  await pickDate(phone, 'Ends', '2020-01-01T10:00:00Z');

  await phone.pressButton('Create event');

  await waitFor(() =>
    expect(phone.getAllByText('The end must be after the start.')).toHaveLength(2),
  );
});

it('creates a street action at a pin set on the map', async () => {
  const phone = await launchOrganizerTools(organizer, /^Street actions/, 'New street action');
  await enterFields(phone, { Title: 'Leaflets', 'Meeting point': 'The subway' });
  await phone.pressButton('Set pin on the map');
  await tapMap(phone, [40.802, -73.949]);
  await phone.pressButton('Use this place');

  await saveForm(phone, 'Create street action');

  expect(await listRecords(organizer, '/street-actions')).toMatchObject([
    { lat: 40.802, lng: -73.949 },
  ]);
});

it('asks for a place when none was set', async () => {
  const phone = await launchOrganizerTools(organizer, /^Street actions/, 'New street action');

  await phone.pressButton('Create street action');

  expect(await phone.findByText('Set the pin, or type the coordinates.')).toBeOnTheScreen();
});

it('lists a new petition after saving it', async () => {
  const phone = await launchOrganizerTools(organizer, /^Petitions/, 'New petition');
  await enterFields(phone, { Title: 'Bus lane', Text: 'Now.', 'Signature goal': '1,500' });

  await saveForm(phone, 'Create petition');

  expect(await phone.findByLabelText('Bus lane, 0 of 1,500 signatures')).toBeOnTheScreen();
});

it("keeps another organizer's change to a field that was not edited", async () => {
  const { phone, petition } = await openPetitionForm();
  await phone.enterText('Title', 'Heat is a right');
  await organizer.api.patch(`/petitions/${petition.id}`, { goal: 900 });

  await saveForm(phone);

  expect(await listRecords(organizer, '/petitions')).toMatchObject([
    { title: 'Heat is a right', goal: 900 },
  ]);
});

it('keeps what was typed when saving fails offline', async () => {
  const { phone } = await openPetitionForm();
  await phone.enterText('Title', 'Heat is a right');
  await phone.setDeviceState({ isOnline: false });

  await phone.pressButton('Save changes');

  await phone.findByRole('alert', { name: /You're offline/ });
  expect(phone.getByLabelText('Title')).toHaveDisplayValue('Heat is a right');
});

it('asks before leaving with unsaved changes', async () => {
  const { phone } = await openPetitionForm();
  await phone.enterText('Title', 'Heat is a right');

  await phone.pressButton('Back');

  expect(await phone.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('deletes a record after a confirmation', async () => {
  const { phone } = await openPetitionForm();

  await phone.pressButton('Delete');
  await phone.pressButton('Delete for good');

  expect(await phone.findByText('No petitions yet')).toBeOnTheScreen();
});

it('publishes a post with an uploaded image', async () => {
  const phone = await launchOrganizerTools(organizer, /^Posts/, 'New post');
  await enterFields(phone, { Title: 'The hearing', Text: 'February 3.' });
  phone.device.pickers.chooseFile = async () => new File([ONE_PIXEL_PNG], 'poster.png');
  await phone.pressButton('Choose an image');
  await phone.findByRole('button', { name: 'Remove file' });

  await saveForm(phone, 'Publish post');

  expect(await listRecords(organizer, '/posts')).toMatchObject([{ imageAspectRatio: 1 }]);
});

it('suspends a member who was found by a search', async () => {
  const volunteer = await createAccount();
  const phone = await launchOrganizerTools(organizer, /^Members/);
  await phone.enterText('Search by name or email', 'maya');

  await phone.pressButton(/^Maya Brooks/);
  await phone.pressButton('Suspend');
  await phone.findByText('Suspend Maya Brooks?');
  await saveForm(phone, 'Suspend');

  await expect(volunteer.api.get('/me')).rejects.toMatchObject({ status: 401 });
});

describe('moderation', () => {
  async function openReport() {
    const post = (await organizer.api.post('/posts', { title: 'News', body: 'Text' })).data;
    const commentsPath = `/posts/${post.id}/comments`;
    const comment = (await (await createAccount()).api.post(commentsPath, { text: 'Spam' })).data;
    await (await createAccount('Dev Patel')).api.put(`/comments/${comment.id}/report`);
    return { commentsPath, phone: await launchOrganizerTools(organizer, /^1 reported comment/) };
  }

  it('removes a reported comment', async () => {
    const { phone, commentsPath } = await openReport();

    await phone.pressButton('Remove comment');
    await phone.pressButton('Remove');

    await phone.findByText('No reports');
    expect(await listRecords(organizer, commentsPath)).toMatchObject([{ deleted: true }]);
  });

  it('keeps the comment of a dismissed report', async () => {
    const { phone, commentsPath } = await openReport();

    await phone.pressButton('Dismiss');

    await phone.findByText('No reports');
    expect(await listRecords(organizer, commentsPath)).toMatchObject([{ deleted: false }]);
  });
});
