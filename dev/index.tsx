import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/components/Root';
import { deviceServices } from '@/services/deviceServices';

// Plain http will do here, for a phone on the same network.
const serverUrl = new URL(process.env.EXPO_PUBLIC_SERVER_URL || window.location.origin).origin;
const services = deviceServices(serverUrl);

registerRootComponent(() => <Root services={services} />);
