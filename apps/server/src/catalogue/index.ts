export { findCommodity, gradeCodesOf } from './commodities.ts';
export { catalogue } from './feature.ts';
export { isCommodityId, STARTER_CATALOGUE } from './starter-catalogue.ts';
