import type {
  DocumentPicker,
  ImagePicker,
  PickedFile,
} from '../../src/types/adapters';

/** Plain data, so that Playwright can pass it into the page. */
export interface FakeFile {
  name: string;
  mimeType: string;
  base64: string;
}

interface FileSelection {
  /** The file that the user picks; null cancels. */
  selectedFile: FakeFile | null;
}

function toPickedFile(file: FakeFile | null): PickedFile | null {
  if (file === null) {
    return null;
  }
  const { name, mimeType, base64 } = file;
  const bytes = Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
  return {
    uri: `data:${mimeType};base64,${base64}`,
    name,
    mimeType,
    byteCount: bytes.length,
    appendToFormData: (formData, fieldName) =>
      formData.append(fieldName, new File([bytes], name, { type: mimeType })),
  };
}

export function createFakeImagePicker(): ImagePicker & FileSelection {
  const fake: ImagePicker & FileSelection = {
    selectedFile: null,
    pickImage: async () => toPickedFile(fake.selectedFile),
  };
  return fake;
}

export function createFakeDocumentPicker(): DocumentPicker & FileSelection {
  const fake: DocumentPicker & FileSelection = {
    selectedFile: null,
    pickDocument: async () => toPickedFile(fake.selectedFile),
  };
  return fake;
}
