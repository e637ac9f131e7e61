import axios from 'axios';

const workerId = process.env.JEST_WORKER_ID;
export const apiUrl = process.env[`TEST_API_URL_${workerId}`];
const control = axios.create({ baseURL: process.env[`TEST_CONTROL_URL_${workerId}`] });

beforeEach(() => control.post('/reset'));

/** Creates a user with a session, and an API client that acts as them. */
export async function createAccount(displayName = 'Maya Brooks', role = 'volunteer') {
  const email = `${displayName.split(' ')[0].toLowerCase()}@example.org`;
  const { token, user } = (await control.post('/accounts', { email, displayName, role })).data;
  const api = axios.create({ baseURL: apiUrl, headers: { Authorization: `Bearer ${token}` } });
  return { token, user, api };
}

export function createOrganizer() {
  return createAccount('Rosa Medina', 'organizer');
}

/** Lists the recorded mail, newest first. */
export async function listMails() {
  return (await control.get('/mails')).data;
}
