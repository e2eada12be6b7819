import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosRequestConfig, AxiosResponseHeaders } from 'axios';
import { useDeviceServices } from '@/services/device/DeviceServices';

function parseErrorBody(
  data: ArrayBuffer,
  headers: AxiosResponseHeaders,
): unknown {
  return headers.hasContentType(/json/)
    ? JSON.parse(new TextDecoder().decode(data))
    : data;
}

// Reading the reply as text would strip the byte order mark that Excel needs.
const BINARY_REPLY_OPTIONS = {
  responseType: 'arraybuffer',
  transformResponse: parseErrorBody,
} satisfies AxiosRequestConfig;

/** Downloads a CSV file through `requestFile` and opens the share sheet with its exact bytes. */
export function useCsvExport<Query = void>(
  getFileName: (query: Query) => string,
  requestFile: (
    options: typeof BINARY_REPLY_OPTIONS,
    query: Query,
  ) => Promise<{ data: unknown }>,
): UseMutationResult<void, Error, Query> {
  const { fileSharing } = useDeviceServices();
  return useMutation({
    async mutationFn(query: Query) {
      const { data } = await requestFile(BINARY_REPLY_OPTIONS, query);
      await fileSharing.shareFile({
        name: getFileName(query),
        mimeType: 'text/csv',
        bytes: new Uint8Array(data as ArrayBuffer),
      });
    },
  });
}
