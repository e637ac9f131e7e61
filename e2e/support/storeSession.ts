/** An init script: stores a session when the preview creates its device, before the app reads it. */
export function storeSession({ token, user, userKey }) {
  Object.defineProperty(window, 'previewDevice', {
    configurable: true,
    set(device) {
      Object.defineProperty(window, 'previewDevice', { value: device });
      device.keychain.writeToken(token);
      device.storage.setItem(userKey, JSON.stringify(user));
    },
  });
}
