import { useQuery } from '@tanstack/react-query';

import { createEstimatesQuery, findEstimate } from '../../api/estimates';
import { createTariffsQuery } from '../../api/referenceData';
import { getStops } from '../../domain/stops';
import { useCurrentCity } from '../../hooks/useReferenceData';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

/** @import { Estimate, EstimateList, Tariff } from '../../api/schema' */

/**
 * @typedef {object} Quote
 * @property {boolean} hasRoute The draft has a pickup and a drop-off.
 * @property {boolean} isCalculating
 * @property {Tariff[]} tariffs
 * @property {EstimateList} [estimateList] Prices for every class and mover count.
 * @property {Estimate} [estimate] The price for the draft's class and mover count.
 * @property {{ code: string, details?: { pointIndex?: number } } | null} error
 * @property {() => void} refetch
 */

/**
 * Prices the draft. Only a change of address sends a request.
 * @param {import('../../stores/draftStore').Draft} draft
 * @returns {Quote}
 */
export function useQuote(draft) {
  const city = useCurrentCity();
  const stops = getStops(draft);
  const hasRoute = draft.pickup !== null && draft.dropoffs.length > 0;

  const tariffs = useQuery(createTariffsQuery(city.id));
  const knownError = findKnownError(stops, tariffs.data);
  const estimates = useQuery({
    ...createEstimatesQuery(city.id, hasRoute ? stops : []),
    enabled: hasRoute && !knownError,
  });
  useRefetchOnFocus(estimates);
  const loadError = [estimates, tariffs].find((query) => query.isLoadingError)?.error;

  return {
    hasRoute,
    isCalculating: estimates.isLoading,
    tariffs: tariffs.data ?? [],
    estimateList: estimates.data,
    estimate: findEstimate(estimates.data, draft),
    error: knownError ?? loadError ?? findClassError(draft.vehicleClass, tariffs.data),
    refetch: () => (estimates.isError ? estimates : tariffs).refetch(),
  };
}

// The refusals that earlier responses already imply, in the shape of the server's errors.
function findKnownError(stops, tariffs) {
  if (tariffs?.length === 0) return { code: 'tariff_unavailable' };
  const pointIndex = stops.findIndex((stop) => stop?.inServiceArea === false);
  return pointIndex >= 0 ? { code: 'address_outside_service_area', details: { pointIndex } } : null;
}

function findClassError(vehicleClass, tariffs) {
  const isUnavailable = tariffs?.every((tariff) => tariff.vehicleClass !== vehicleClass);
  return isUnavailable ? { code: 'vehicle_class_unavailable' } : null;
}
