import type {
  DocumentPicker,
  ImagePicker,
  PickedFile,
} from '../../src/types/adapters';

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    byteCount: file.size,
    appendToFormData: (formData, fieldName) => formData.append(fieldName, file),
  };
}

/** `accept` is the input's list of media types; an empty one allows any file. */
function pickFile(accept: string): Promise<PickedFile | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, hidden: true });
  return new Promise(resolve => {
    const finish = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? toPickedFile(file) : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to a detached input.
    document.body.append(input);
    input.click();
  });
}

export const imagePicker: ImagePicker = {
  pickImage: () => pickFile('image/*'),
};

export const documentPicker: DocumentPicker = {
  pickDocument: () => pickFile(''),
};
