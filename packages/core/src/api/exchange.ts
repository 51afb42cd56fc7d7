import { z } from 'zod';
import { timestamp } from './fields.ts';
import { route } from './route.ts';

export const exchangeApi = {
  health: route({
    method: 'GET',
    path: '/api/health',
    summary: 'Answers 200 once the exchange is ready',
    access: 'public',
    response: z.object({ status: z.literal('ready') }),
  }),
  describe: route({
    method: 'GET',
    path: '/api/exchange',
    summary: "The exchange's mode, clock and fee",
    access: 'public',
    response: z.object({ mode: z.enum(['trial', 'production']), now: timestamp, feeBasisPoints: z.number() }),
  }),
};
