import { registerRootComponent } from 'expo';

import App from './App';
import { createDeviceServices } from './services/deviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API when the app is built');
}
const services = createDeviceServices(apiUrl);

registerRootComponent(() => <App services={services} />);
