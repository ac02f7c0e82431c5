import { pressButton } from '../../../__tests__/support/accounts';
import { createDevice, launchApp } from '../../../__tests__/support/app';

test("the contact row writes to the deployment's privacy address", async () => {
  const device = createDevice({ publicUrl: 'https://deals.example' });
  launchApp({ device, path: '/app/privacy' });

  await pressButton('privacy@deals.example');

  expect(device.externalApps.openedUrls).toEqual([
    'mailto:privacy@deals.example',
  ]);
});
