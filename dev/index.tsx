import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/components/Root';
import { deviceServices } from '@/services/deviceServices';
import { pollingGateway } from './device/pollingGateway';

// Plain http will do here, for a phone on the same network.
const serverUrl = new URL(process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin).origin;
const device = deviceServices(serverUrl);
const services = { ...device, push: pollingGateway(device) };

registerRootComponent(() => <Root services={services} />);
