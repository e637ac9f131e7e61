import { fireEvent } from '@testing-library/react-native';

export async function openProfileRow(phone, name) {
  await phone.pressTab('Profile');
  await phone.pressButton(name);
}

export async function pressSwitch(phone, name) {
  fireEvent.press(await phone.findByRole('switch', { name }));
}
