import { z } from 'zod';
import { done, id, idParams, listOf, pageOf, pageQuery } from '../api/fields.ts';
import { route } from '../api/route.ts';
import { lotSchema, marketFilter } from '../lots/api.ts';

const watchSchema = z.object({ isWatched: z.boolean() });

const savedSearchSchema = z.object({ id, filter: marketFilter });
export type SavedSearch = z.output<typeof savedSearchSchema>;

const onWatch = { path: '/api/lots/:id/watch', access: 'user', params: idParams, response: watchSchema } as const;

export const alertsApi = {
  getWatch: route({ ...onWatch, method: 'GET', summary: 'Whether the user watches this lot' }),
  setWatch: route({
    ...onWatch,
    method: 'PUT',
    summary: 'Watch a lot, to hear when its price drops or its auction is about to end, or stop watching it',
    body: watchSchema,
  }),
  listWatched: route({
    method: 'GET',
    path: '/api/me/watched',
    summary: 'Watched lots that are still on sale, last watched first',
    access: 'user',
    query: pageQuery,
    response: pageOf(lotSchema),
  }),
  listSearches: route({
    method: 'GET',
    path: '/api/searches',
    summary: "The user's saved searches",
    access: 'user',
    response: listOf(savedSearchSchema),
  }),
  saveSearch: route({
    method: 'POST',
    path: '/api/searches',
    summary: 'Save a market filter, to hear when a matching lot opens',
    access: 'user',
    body: marketFilter,
    response: savedSearchSchema,
  }),
  deleteSearch: route({
    method: 'DELETE',
    path: '/api/searches/:id',
    summary: 'Delete a saved search',
    access: 'user',
    params: idParams,
    response: done,
  }),
};
