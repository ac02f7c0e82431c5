import axios from 'axios';
import { Platform } from 'react-native';
import NativePrint from 'react-native-print';

import { printer } from './printer.adapter';

jest.mock('axios', () => ({ get: jest.fn() }));
jest.mock('react-native-print', () => ({ print: jest.fn() }));

const url = 'https://store.example/coupon';

async function printUrl(contentType, body = '') {
  axios.get.mockResolvedValue({
    headers: { 'content-type': contentType },
    data: new TextEncoder().encode(body),
  });
  await printer.printDocument({ title: 'Coupon', url });
  return NativePrint.print.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('HTML prints under the title of the job', async () => {
  await printer.printDocument({ title: 'Coupon', html: '<p>$5 off</p>' });

  expect(NativePrint.print).toHaveBeenCalledWith({
    html: '<p>$5 off</p>',
    jobName: 'Coupon',
  });
});

test('a PDF prints from its URL', async () => {
  expect(await printUrl('application/pdf')).toEqual({
    filePath: url,
    jobName: 'Coupon',
  });
});

test('a page prints as HTML whose links resolve against its URL', async () => {
  const { html } = await printUrl('text/html; charset=utf-8', '<p>Café</p>');

  expect(html).toContain(`<base href="${url}"><p>Café</p>`);
});

test('an image prints in the form that the platform accepts', async () => {
  expect(await printUrl('image/png')).toMatchObject(
    Platform.select({
      ios: { filePath: url },
      android: { html: expect.stringContaining(`<img src="${url}"`) },
    }),
  );
});

test('a failed download rejects without opening the dialog', async () => {
  axios.get.mockRejectedValue(new Error('status code 404'));

  const result = printer.printDocument({ title: 'Coupon', url });

  await expect(result).rejects.toThrow('404');
  expect(NativePrint.print).not.toHaveBeenCalled();
});
