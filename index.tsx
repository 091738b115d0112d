import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { Root } from '@/components/Root';
import { NoServerScreen } from '@/components/session/NoServerScreen';
import { deviceServices } from '@/services/deviceServices';
import { readServerAddress } from '@/services/serverAddress';

const address =
  Platform.OS === 'web'
    ? { url: window.location.origin }
    : readServerAddress(process.env.EXPO_PUBLIC_SERVER_URL);

if ('url' in address) {
  const services = deviceServices(address.url);
  registerRootComponent(() => <Root services={services} />);
} else {
  registerRootComponent(() => <NoServerScreen problem={address.problem} />);
}
