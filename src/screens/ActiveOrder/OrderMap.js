import { useMemo } from 'react';

import CityMap from '../../components/CityMap';
import { useLiveCrew } from '../../hooks/useLiveCrew';
import { createMapContent } from './mapContent';
import { useApproachPolyline } from './useApproachPolyline';

/**
 * The stops, the route and the workers. The camera keeps them in view while `isFollowing`.
 * @param {{
 *   order: import('../../api/schema').Order,
 *   padding: import('../../services/map/mapProps').Padding,
 *   isFollowing: boolean,
 *   onPanStart: () => void,
 * }} props
 */
export default function OrderMap({ order, padding, isFollowing, onPanStart }) {
  const crew = useLiveCrew(order);
  const approachPolyline = useApproachPolyline(order, crew[0]);
  const { camera, ...mapContent } = useMemo(
    () => createMapContent(order, crew, approachPolyline),
    [order, crew, approachPolyline],
  );

  return (
    <CityMap
      {...mapContent}
      camera={isFollowing ? camera : null}
      padding={padding}
      onPanStart={onPanStart}
    />
  );
}
