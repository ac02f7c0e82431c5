import openApi from '../../../server/openapi.json';
import {
  CODE_PATTERN,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './accountFields';

test('the limits of the account forms are those of the server', () => {
  expect(
    openApi.components.schemas.PasswordResetRequest.properties,
  ).toMatchObject({
    code: { pattern: CODE_PATTERN.source },
    new_password: {
      minLength: MIN_PASSWORD_LENGTH,
      maxLength: MAX_PASSWORD_LENGTH,
    },
  });
});
