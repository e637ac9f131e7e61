import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { getApiUrl } from './src/device/native/config';
import { nativeDeviceServices } from './src/device/native/nativeDeviceServices';
import { registerNotificationHandlers } from './src/device/native/notificationTaps';

function PhoneApp() {
  return <App device={nativeDeviceServices} apiUrl={getApiUrl()} />;
}

registerNotificationHandlers();
AppRegistry.registerComponent(appName, () => PhoneApp);
