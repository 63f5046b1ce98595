import PreviewMap from './PreviewMap';

/** @import { MapProps } from '../../src/services/map/mapProps' */

/**
 * Creates a `services.MapView` that draws the dev server's sample city with MapLibre.
 * @param {{ apiUrl: string }} options
 * @returns {React.ComponentType<MapProps>}
 */
export function createPreviewMap({ apiUrl }) {
  return function ConfiguredPreviewMap(props) {
    return <PreviewMap {...props} apiUrl={apiUrl} />;
  };
}
