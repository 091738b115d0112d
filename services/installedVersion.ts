import * as Application from 'expo-application';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A phone is asked about its binary, whose numbers a store build may have raised. A browser has only the config's. */
export function installedVersion(): string {
  const [version, build] =
    Platform.OS === 'web'
      ? [Constants.expoConfig?.version, Constants.expoConfig?.extra?.build]
      : [Application.nativeApplicationVersion, Application.nativeBuildVersion];
  return `Version ${version} (build ${build})`;
}
