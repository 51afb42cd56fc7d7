export { GradeBadges, useGradeColours, useGradeName } from './GradeBadges.tsx';
export { ReportScreen } from './ReportScreen.tsx';
export { ReportSummary } from './ReportSummary.tsx';
export { useRipenessOptions } from './ripeness.ts';
