import { useQuery } from '@tanstack/react-query';

import { findCityAtPoint } from '../../domain/cityDetection';
import { useCities } from '../../hooks/useReferenceData';
import { useServices } from '../../hooks/useServices';

/**
 * Asks for the location permission, once, and looks for the city that the phone is in.
 * @returns {{ status: 'pending' | 'found' | 'denied' | 'notFound', cityId?: string }}
 */
export function useCityDetection() {
  const { locationService } = useServices();
  const cities = useCities();
  const { data, isPending } = useQuery({
    queryKey: ['cityDetection'],
    queryFn: () => detectCity(locationService, cities),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return data ?? { status: isPending ? 'pending' : 'notFound' };
}

async function detectCity(locationService, cities) {
  let permission = await locationService.getPermissionStatus();
  if (permission === 'undetermined') permission = await locationService.requestPermission();
  if (permission === 'denied') return { status: 'denied' };

  const position = await locationService.getCurrentPosition();
  const city = position && findCityAtPoint(cities, position);
  return city ? { status: 'found', cityId: city.id } : { status: 'notFound' };
}
