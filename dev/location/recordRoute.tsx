import { type ComponentType, type ReactElement, useEffect } from 'react';
import { createStore } from 'zustand';
import type { MapRendererProps, MapRenderers } from '@/adapters/map/mapRenderers';
import { MAP_COLORS } from '@/constants/mapStyle';
import type { LatLng } from '@/domain/routing';

/** What is left of the drawn route on the current level. */
export const drawnRouteStore = createStore<{ points: LatLng[] }>(() => ({ points: [] }));

/** Wraps the renderers, so that the position controls can walk the route that the app draws. */
export function recordRoute({ OnlineRenderer, OfflineRenderer }: MapRenderers): MapRenderers {
  return {
    OnlineRenderer: OnlineRenderer && wrapRenderer(OnlineRenderer),
    OfflineRenderer: wrapRenderer(OfflineRenderer),
  };
}

function wrapRenderer<Props extends MapRendererProps>(
  Renderer: ComponentType<Props>,
): ComponentType<Props> {
  return function RecordingRenderer(props: Props): ReactElement {
    const points = props.scene.routeLines.find(({ color }) => color === MAP_COLORS.route)?.points;
    useEffect(() => {
      if (!points) return undefined;
      drawnRouteStore.setState({ points });
      return () => drawnRouteStore.setState({ points: [] });
    }, [points]);
    return <Renderer {...props} />;
  };
}
