import type {
  SourceResponse,
  UploadedImage,
  UploadImageData,
  UploadSourceFileData,
} from '../api';
import type { Client } from '../api/client';
import { MINUTE_MS } from '../libs/utils/time';
import type { PickedFile } from '../types/adapters';
import { ValidationError } from './http.service';

const MEGABYTE = 1024 * 1024;
const IMAGE_LIMITS = {
  maxByteCount: 15 * MEGABYTE,
  timeoutMs: 2 * MINUTE_MS,
  errorCode: 'image_file_too_large',
};
const FEED_LIMITS = {
  maxByteCount: 100 * MEGABYTE,
  timeoutMs: 15 * MINUTE_MS,
  errorCode: 'feed_file_too_large',
};

/** The generated upload functions accept only a Blob, which a phone's file is not. */
async function uploadFile<Body>(
  client: Client,
  route: Omit<UploadImageData, 'body'> | Omit<UploadSourceFileData, 'body'>,
  file: PickedFile,
  { maxByteCount, timeoutMs, errorCode }: typeof IMAGE_LIMITS,
): Promise<Body> {
  if ((file.byteCount ?? 0) > maxByteCount) {
    throw new ValidationError(
      errorCode,
      `file has ${file.byteCount} bytes; the limit is ${maxByteCount}`,
    );
  }
  const formData = new FormData();
  file.appendToFormData(formData, 'file');
  const response = await client.instance.post<Body>(
    client.buildUrl(route),
    formData,
    { timeout: timeoutMs, headers: { 'Content-Type': 'multipart/form-data' } },
  );
  return response.data;
}

export function uploadImageFile(
  client: Client,
  file: PickedFile,
): Promise<UploadedImage> {
  return uploadFile(client, { url: '/curator/images' }, file, IMAGE_LIMITS);
}

export function uploadFeedFile(
  client: Client,
  sourceId: string,
  file: PickedFile,
): Promise<SourceResponse> {
  return uploadFile(
    client,
    {
      url: '/curator/sources/{source_id}/upload',
      path: { source_id: sourceId },
    },
    file,
    FEED_LIMITS,
  );
}
