export { useCommodities, useCommodity } from './commodities.ts';
export { SizeClassField } from './SizeClassField.tsx';
