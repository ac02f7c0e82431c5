import { NativeModules, Platform } from 'react-native';
import Config from 'react-native-config';

import { readConfiguration } from './configuration.adapter';

jest.mock('react-native-config', () => ({}));

function setBuild({ isDebug, apiUrl }) {
  globalThis.__DEV__ = isDebug;
  Object.assign(Config, { API_URL: apiUrl, PUBLIC_URL: 'https://l.example/' });
  NativeModules.SourceCode.getConstants = () => ({
    scriptURL: 'http://192.168.1.20:8081/index.bundle?platform=ios',
  });
}

afterEach(() => {
  globalThis.__DEV__ = true;
});

test('a release build uses the origins of its .env file', () => {
  setBuild({ isDebug: false, apiUrl: 'https://api.l.example' });

  expect(readConfiguration()).toEqual({
    apiUrl: 'https://api.l.example',
    publicUrl: 'https://l.example',
    platform: Platform.OS,
  });
});

test('a release build rejects an HTTP address', () => {
  setBuild({ isDebug: false, apiUrl: 'http://api.l.example' });

  expect(readConfiguration).toThrow('API_URL must use HTTPS');
});

test('a missing setting is named in the error', () => {
  setBuild({ isDebug: false, apiUrl: undefined });

  expect(readConfiguration).toThrow('API_URL is missing');
});

test("a debug build replaces localhost with Metro's host", () => {
  setBuild({ isDebug: true, apiUrl: 'http://localhost:8000' });

  expect(readConfiguration().apiUrl).toBe('http://192.168.1.20:8000');
});

test('a debug build keeps any other host', () => {
  setBuild({ isDebug: true, apiUrl: 'https://staging.l.example' });

  expect(readConfiguration().apiUrl).toBe('https://staging.l.example');
});
