import { createCampaign, openCampaign } from './campaigns';
import { launchApp } from './phone';
import { createOrganizer } from './server';

export const HEADER = 'street,house_number,latitude,longitude,doors';

/** Rows for buildings of 5 doors along one street. */
export function buildAddressRows(count) {
  return Array.from(
    { length: count },
    (_, index) => `Main Street,${index + 1},40.8,${-73.95 + index / 10_000},5`,
  );
}

export async function openCampaignMenuItem(phone, label) {
  await openCampaign(phone);
  await phone.pressButton('More options');
  await phone.pressButton(label);
}

/** Chooses a file for a new draft campaign that has no area. */
export async function startImport(lines) {
  const organizer = await createOrganizer();
  const campaign = await createCampaign(organizer, { status: 'draft', areaPolygon: null });
  const phone = await launchApp(organizer);
  phone.device.pickers.chooseFile = async () => new File([lines.join('\n')], 'addresses.csv');
  await phone.pressTab('Profile');
  await phone.pressButton('Organizer tools');
  await phone.pressButton(/^Campaigns/);
  await phone.pressButton(/^Warm Homes/);
  await phone.pressButton('See it as a volunteer');
  await phone.pressButton('More options');
  await phone.pressButton('Import buildings');
  await phone.pressButton('Choose a file');
  const readCampaign = async () => (await organizer.api.get(`/campaigns/${campaign.id}`)).data;
  return { phone, readCampaign };
}
