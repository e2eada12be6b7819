import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { usePanel } from '@/features/panel/panel-context';
import {
  previewSeries,
  type PreviewSeriesData,
  type SeriesPreview,
} from '@/services/api/generated';

type SeriesPattern = PreviewSeriesData['body'];

/** The weeks that a pattern would book. The request is a POST, but it writes nothing. */
export function useSeriesPreview(
  body: SeriesPattern | undefined,
): UseQueryResult<SeriesPreview, unknown> {
  const { path } = usePanel();
  return useQuery({
    queryKey: [{ _id: 'previewSeries', path, body }],
    queryFn: body
      ? async ({ signal }) =>
          (await previewSeries({ path, body, signal, throwOnError: true })).data
      : skipToken,
  });
}
