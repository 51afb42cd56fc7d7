export { AssayProcess } from './assay-process.ts';
export { grading } from './feature.ts';
export { measure } from './measure.ts';
export { issueReport, loadReport, reissueReport } from './reports.ts';
