import { registerRootComponent } from 'expo';

import App from './App';
import { createDeviceServices } from './services/deviceServices';
import { createPushNotifier } from './services/pushNotifier';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API when the app is built');
}
const services = createDeviceServices(apiUrl, createPushNotifier());

registerRootComponent(() => <App services={services} />);
