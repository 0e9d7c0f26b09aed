import '@expo/metro-runtime';
import './browserPreview.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';
import { createBrowserServices } from './browserServices';
import { createPhoneServices } from './phoneServices';

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8000';
const services = Platform.OS === 'web' ? createBrowserServices(apiPort) : createPhoneServices(apiPort);

registerRootComponent(() => <App services={services} />);
