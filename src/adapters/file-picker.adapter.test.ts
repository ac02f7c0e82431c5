import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibrary } from 'react-native-image-picker';

import { documentPicker, imagePicker } from './file-picker.adapter';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const uri = 'file:///cache/1';

test('a picked image has its name, type and size', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri, fileName: 'tv.jpg', type: 'image/jpeg', fileSize: 900 }],
  });

  expect(await imagePicker.pickImage()).toMatchObject({
    uri,
    name: 'tv.jpg',
    mimeType: 'image/jpeg',
    byteCount: 900,
  });
});

test('a cancelled image picker resolves to null', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage()).toBeNull();
});

test("an image picker's error code rejects", async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(imagePicker.pickImage()).rejects.toThrow('permission');
});

test('a cancelled document picker resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('a document without a type uploads as binary data', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'feed.tsv' }] });
  const formData = { append: jest.fn() };

  (await documentPicker.pickDocument()).appendToFormData(formData, 'file');

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri,
    name: 'feed.tsv',
    type: 'application/octet-stream',
  });
});
