import { waitFor } from '@testing-library/react-native';
import { listMails } from './server';

/** Requests a code from the Welcome screen, and returns it from the mail sink. */
export async function requestCode(phone, email = 'maya@example.org') {
  await phone.enterText('Email', email);
  await phone.pressButton('Send me a code');
  await phone.findByText('Check your email');
  return waitFor(async () => (await listMails()).find(mail => mail.recipient === email).code);
}
