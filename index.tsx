import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/components/Root';

registerRootComponent(Root);
