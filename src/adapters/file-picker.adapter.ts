import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibrary } from 'react-native-image-picker';

import type {
  DocumentPicker,
  ImagePicker,
  PickedFile,
} from '../types/adapters';

const MAX_IMAGE_SIDE = 2048;

function toPickedFile(
  uri: string,
  name: string,
  mimeType = 'application/octet-stream',
  byteCount?: number,
): PickedFile {
  return {
    uri,
    name,
    mimeType,
    byteCount: byteCount ?? null,
    // React Native's XMLHttpRequest streams a part of this shape from disk.
    appendToFormData: (formData, fieldName) =>
      formData.append(fieldName, {
        uri,
        name,
        type: mimeType,
      } as unknown as Blob),
  };
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: MAX_IMAGE_SIDE,
      maxHeight: MAX_IMAGE_SIDE,
      // Converts HEIC photos to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`Image picker error ${errorCode}: ${errorMessage}`);
    }
    const { uri, fileName = 'image', type, fileSize } = assets?.[0] ?? {};
    return uri ? toPickedFile(uri, fileName, type, fileSize) : null;
  },
};

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: file providers disagree on the types of CSV and gzip.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset
      ? toPickedFile(asset.uri, asset.name, asset.mimeType, asset.size)
      : null;
  },
};
