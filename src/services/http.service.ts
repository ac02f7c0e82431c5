import axios, { AxiosError, isAxiosError, type AxiosInstance } from 'axios';

import type { FieldError, Problem } from '../api';

const REQUEST_TIMEOUT_MS = 10_000;
const OFFLINE_ERROR_CODE = 'ERR_OFFLINE';

/** A refusal that the app decides without a request. `code` is the one that the server would send. */
export class ValidationError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

/** While `isOnline` returns false, requests fail at once instead of timing out. */
export function createHttpClient(
  apiUrl: string,
  isOnline: () => boolean,
): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.request.use(config => {
    if (!isOnline()) {
      throw new AxiosError('The device is offline', OFFLINE_ERROR_CODE, config);
    }
    return config;
  });
  return client;
}

/**
 * Returns the `code` of the problem document. Without a response it returns
 * `offline`, `timeout` or `unreachable`, and for anything else `unknown`.
 */
export function getErrorCode(error: unknown): string {
  if (error instanceof ValidationError) {
    return error.code;
  }
  if (!isAxiosError<Partial<Problem> | undefined>(error)) {
    return 'unknown';
  }
  if (error.response) {
    return error.response.data?.code ?? 'unknown';
  }
  if (error.code === OFFLINE_ERROR_CODE) {
    return 'offline';
  }
  return error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
}

/** Returns the HTTP status, or undefined when there was no response. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the problem document's errors for single fields. */
export function getFieldErrors(error: unknown): FieldError[] {
  return (
    (isAxiosError<Partial<Problem> | undefined>(error) &&
      error.response?.data?.errors) ||
    []
  );
}

/** For a request by id: 404 is an unknown id and 422 a malformed one. */
export function isNotFoundError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === 404 || status === 422;
}
