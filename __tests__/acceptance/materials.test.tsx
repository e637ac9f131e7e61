import { fireEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createCanvass, openMyTeam } from '../support/campaigns';
import { ONE_PIXEL_PNG, PDF_CONTENT } from '../support/files';
import { launchCampaignTools, listRecords, saveForm } from '../support/organizer';
import { launchApp, restartApp } from '../support/phone';

async function launchWithMaterial(content) {
  const { organizer, campaign, member } = await createCanvass();
  const { url } = (await organizer.api.postForm('/files', { file: new File([content], 'upload') }))
    .data;
  await organizer.api.post(`/campaigns/${campaign.id}/materials`, {
    title: 'Door script',
    fileUrl: url,
  });
  return launchApp(member);
}

async function openMaterial(phone) {
  await openMyTeam(phone);
  await phone.pressTab('Materials');
  await phone.pressButton(/^Door script/);
}

async function choosePdf(organizer, content) {
  const phone = await launchCampaignTools(organizer, 'Materials', 'New material');
  phone.device.pickers.chooseFile = async () => new File([content], 'script.pdf');
  await phone.pressButton('Choose a PDF');
  return phone;
}

it('opens a PDF that was never viewed, after an offline restart', async () => {
  const phone = await launchWithMaterial(PDF_CONTENT);
  await openMyTeam(phone);
  await phone.findByText(/^Next: /);
  await waitFor(() => expect(phone.device.files.cachedFiles.size).toBe(1));
  await phone.setDeviceState({ isOnline: false });
  const restartedPhone = await restartApp(phone);

  await openMaterial(restartedPhone);

  expect(await restartedPhone.findByText('Page 1 of 1')).toBeOnTheScreen();
});

it('zooms an image', async () => {
  const phone = await launchWithMaterial(ONE_PIXEL_PNG);
  await openMaterial(phone);

  await phone.pressButton('Zoom in');

  expect(phone.getByText('150%')).toBeOnTheScreen();
});

it('says that an image cannot be opened when it fails to decode', async () => {
  const phone = await launchWithMaterial(ONE_PIXEL_PNG);
  await openMaterial(phone);
  await phone.findByText('100%');

  fireEvent(phone.UNSAFE_getByType(Image), 'error');

  expect(phone.getByText("Couldn't open this file")).toBeOnTheScreen();
});

it('lets an organizer upload a PDF', async () => {
  const { organizer, campaign } = await createCanvass();
  const phone = await choosePdf(organizer, PDF_CONTENT);
  await phone.findByText('PDF attached');
  await phone.enterText('Title', 'Door script');

  await saveForm(phone, 'Add material');

  expect(await listRecords(organizer, `/campaigns/${campaign.id}/materials`)).toMatchObject([
    { kind: 'pdf' },
  ]);
});

it('says why a file that is not a PDF or an image is refused', async () => {
  const phone = await choosePdf((await createCanvass()).organizer, 'plain text');

  expect(await phone.findByText(/couldn't read that file/)).toBeOnTheScreen();
});
