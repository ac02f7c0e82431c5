import { apiUrl } from '../../__tests__/support/server';
import {
  createHttpClient,
  getErrorCode,
  getFieldErrors,
  isNotFoundError,
} from './http.service';

function getFailure(path: string, isOnline = true) {
  return createHttpClient(apiUrl, () => isOnline)
    .get(path)
    .catch(error => error);
}

test('a refusal has the code of its problem document', async () => {
  expect(getErrorCode(await getFailure('/missing'))).toBe('not_found');
});

test('a request fails as offline while the device is offline', async () => {
  expect(getErrorCode(await getFailure('/health', false))).toBe('offline');
});

test('an invalid parameter is reported with its field', async () => {
  expect(getFieldErrors(await getFailure('/deals?limit=0'))).toMatchObject([
    { field: 'limit' },
  ]);
});

test('a malformed id counts as not found', async () => {
  expect(isNotFoundError(await getFailure('/deals/abc'))).toBe(true);
});

test('an error from outside the client is unknown', () => {
  expect(getErrorCode(new TypeError())).toBe('unknown');
});
