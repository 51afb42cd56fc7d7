export { SavedSearches, SaveSearchChip } from './SavedSearches.tsx';
export { WatchToggle } from './WatchToggle.tsx';
