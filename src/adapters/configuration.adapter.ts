import { NativeModules, Platform } from 'react-native';
import Config from 'react-native-config';

import type { Configuration } from '../types/adapters';

function getMetroHostname(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return new URL(scriptURL).hostname;
}

function readOrigin(name: 'API_URL' | 'PUBLIC_URL'): string {
  const value = Config[name];
  if (!value) {
    throw new Error(`${name} is missing from this build's .env file.`);
  }
  const url = new URL(value);
  if (!__DEV__ && url.protocol !== 'https:') {
    throw new Error(`${name} must use HTTPS in a release build: ${value}`);
  }
  // On a phone or an emulator, localhost is the device itself.
  if (__DEV__ && url.hostname === 'localhost') {
    url.hostname = getMetroHostname();
  }
  return url.origin;
}

export function readConfiguration(): Configuration {
  return {
    apiUrl: readOrigin('API_URL'),
    publicUrl: readOrigin('PUBLIC_URL'),
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  };
}
