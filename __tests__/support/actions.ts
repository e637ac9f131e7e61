import dayjs from 'dayjs';

export async function createPetition(organizer, fields = {}) {
  const response = await organizer.api.post('/petitions', {
    title: 'Keep the heat on',
    body: 'Pass the heat bill.',
    goal: 100,
    ...fields,
  });
  return response.data;
}

export async function createStreetAction(organizer, fields = {}) {
  const response = await organizer.api.post('/street-actions', {
    title: 'Leaflets at the subway',
    description: 'We bring the leaflets.',
    startsAt: dayjs().add(2, 'day').toISOString(),
    meetPlace: '116th St and Malcolm X Blvd',
    lat: 40.802,
    lng: -73.9497,
    ...fields,
  });
  return response.data;
}
