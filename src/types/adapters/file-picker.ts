export interface PickedFile {
  /** A local address that an image component can show. */
  uri: string;
  name: string;
  mimeType: string;
  byteCount: number | null;
  /** Platforms represent a multipart file differently, so the file adds itself. */
  appendToFormData(formData: FormData, fieldName: string): void;
}

export interface ImagePicker {
  /** Resolves to null when the user cancels. Needs no permission. */
  pickImage(): Promise<PickedFile | null>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedFile | null>;
}
