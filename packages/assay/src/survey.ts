import type { Recognition } from './checks/recognise.ts';
import type { Marks } from './marks.ts';
import type { Sample } from './measurements.ts';

/** What one photo shows. It has no samples when it shows no produce. */
export interface Survey {
  samples: Sample[];
  marks: Marks;
  recognitions: Recognition[];
}
