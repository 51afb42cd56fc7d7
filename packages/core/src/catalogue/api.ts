import { z } from 'zod';
import { id, listOf } from '../api/fields.ts';
import { route } from '../api/route.ts';
import { gradeRuleSchema } from '../grading/grade.ts';
import { localizedSchema } from '../locale.ts';

export const commoditySchema = z
  .object({
    id: z.string(),
    name: localizedSchema,
    units: z.array(z.string()).meta({ description: 'Unit ids, the usual pack first.' }),
    varieties: z.array(z.string()).meta({ description: 'Suggestions. A seller may type another.' }),
    sizeMeasure: z.enum(['diameter', 'length']).nullable(),
    sizeClassesMm: z.array(z.number()).meta({ description: 'Lower bounds of the classes that a seller may declare.' }),
    showsRipeness: z.boolean(),
    reportValidDays: z.number(),
    gridId: id,
    gridVersion: z.number(),
    grades: z.array(gradeRuleSchema),
  })
  .meta({ id: 'Commodity' });
export type Commodity = z.output<typeof commoditySchema>;

export const catalogueApi = {
  list: route({
    method: 'GET',
    path: '/api/commodities',
    summary: 'Commodities with their units and current grids',
    access: 'user',
    response: listOf(commoditySchema),
  }),
};
