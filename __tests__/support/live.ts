import { createDevice, launchApps } from './phone';

/** Launches the app, and waits for the first frame, which proves that /live has accepted it. */
export async function launchConnectedApp(account) {
  const device = await createDevice(account);
  const openSocket = device.network.openSocket.bind(device.network);
  const firstFrame = new Promise(resolve => {
    device.network.openSocket = url => {
      const socket = openSocket(url);
      socket.addEventListener('message', resolve);
      return socket;
    };
  });
  const [phone] = launchApps(device);
  await firstFrame;
  return phone;
}
