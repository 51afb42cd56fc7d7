import { scaleCardPdf } from '@horti/assay/scale-card';
import { gradingApi } from '@horti/core';
import { type Feature, localeOf } from '../platform/index.ts';
import { viewReport } from './reports.ts';

export const grading: Feature = {
  routes(router, { db }) {
    router.handle(gradingApi.getReport, ({ actor, params }) => viewReport(db, actor, params.id));
    router.handle(gradingApi.getScaleCard, async ({ query, http: { request, reply } }) => {
      reply.type('application/pdf');
      return Buffer.from(await scaleCardPdf(query.locale ?? localeOf(request)));
    });
  },
};
