import { parseDeepLink } from '../../src/navigation/deepLinks';

const ID = '0b8f3c1e-7a52-4d0b-9c3e-5f6a7b8c9d0e';

it.each([
  ['posts', 'PostDetail', { postId: ID }],
  ['events', 'EventDetail', { eventId: ID }],
  ['campaigns', 'CampaignDetail', { campaignId: ID }],
  ['petitions', 'PetitionDetail', { petitionId: ID }],
])('opens %s in %s', (kind, name, params) => {
  expect(parseDeepLink(`stoopside://${kind}/${ID}?source=mail`)).toEqual({ name, params });
});

it.each([
  `stoopside://users/${ID}`,
  `stoopside://posts/${ID}/like`,
  'stoopside://posts/../me',
  `https://example.org/posts/${ID}`,
])('ignores %s', url => {
  expect(parseDeepLink(url)).toBeNull();
});
