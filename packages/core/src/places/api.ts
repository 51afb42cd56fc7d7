import { z } from 'zod';
import { line, listOf } from '../api/fields.ts';
import { route } from '../api/route.ts';

const lat = z.number().min(-90).max(90);
const lng = z.number().min(-180).max(180);

export const placeSchema = z.object({ lat, lng, label: line(100).min(1) });
export type Place = z.output<typeof placeSchema>;

export const placesApi = {
  search: route({
    method: 'GET',
    path: '/api/places',
    summary: 'Brazilian towns by name',
    access: 'user',
    query: z.object({ q: line(100).default('') }),
    response: listOf(placeSchema),
  }),
  // A POST, so that a user's position stays out of URLs and logs.
  nearest: route({
    method: 'POST',
    path: '/api/places/nearest',
    summary: 'The town nearest to a position, or null far from any',
    access: 'user',
    body: z.object({ lat, lng }),
    response: z.object({ place: placeSchema.nullable() }),
  }),
  listRegions: route({
    method: 'GET',
    path: '/api/regions',
    summary: "Brazil's states, for the market's location filter",
    access: 'user',
    response: listOf(z.object({ code: z.string(), name: z.string() })),
  }),
};
