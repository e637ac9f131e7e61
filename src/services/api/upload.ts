import type { PickedFile } from '../../device/DeviceServices';
import type { HttpClient } from './client';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export interface Upload {
  file: PickedFile;
  fields?: Record<string, string>;
  /** Receives the share of the file that was sent, from 0 to 1. */
  onProgress: (share: number) => void;
}

export async function postFile<Result>(
  http: HttpClient,
  path: string,
  { file, fields = {}, onProgress }: Upload,
): Promise<Result> {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  file.appendTo(form, 'file');
  const response = await http.postForm(path, form, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: event => onProgress(event.progress ?? 0),
  });
  return response.data;
}
