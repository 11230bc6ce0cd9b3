import { useResource, type ResourceState } from '@/hooks';
import { BODY, markerResource } from '@/services/body';
import type { BodyOverview, BriefPoint, HistoryPoint, MarkerDetail } from '@vena/core/body';
import type { SeriesCode } from '@vena/core/markers';

export interface MarkerView extends Pick<
  MarkerDetail,
  'latest' | 'changeDetail' | 'context' | 'beforeDraws' | 'actions'
> {
  points: (BriefPoint | HistoryPoint)[];
}

function abridgeMarker({ markers }: BodyOverview, series: SeriesCode): MarkerView {
  const summary = markers.find(marker => marker.series === series);
  return {
    points: summary?.recent ?? [],
    latest: summary?.latest ?? null,
    changeDetail: summary?.change ?? null,
    context: null,
    beforeDraws: [],
    actions: [],
  };
}

/**
 * A marker's full history. My Body's last few points stand in while there is none on the device, and
 * when the one that is there has been overtaken by a newer result.
 */
export function useMarker(series: SeriesCode): ResourceState<MarkerView> {
  const detail = useResource(markerResource(series));
  const body = useResource(BODY);
  const brief = body.data && abridgeMarker(body.data, series);
  const overtaken =
    (body.fetchedAt ?? 0) > (detail.fetchedAt ?? 0) &&
    JSON.stringify(brief?.latest) !== JSON.stringify(detail.data?.latest);
  return brief && (!detail.data || overtaken)
    ? { ...detail, data: brief, fetchedAt: body.fetchedAt }
    : detail;
}
