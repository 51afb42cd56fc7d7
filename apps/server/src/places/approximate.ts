import type { Place } from '@horti/core';

/** A tenth of a degree is about 10 km: the district, not the farm. */
export function approximatePlace({ lat, lng, label }: Place): Place {
  return { lat: Math.round(lat * 10) / 10, lng: Math.round(lng * 10) / 10, label };
}
