import { assayWith } from './assay.ts';
import { shippedNetworks } from './networks.ts';
import type { AssayOutcome, AssayRequest } from './types.ts';

export * from './types.ts';

/** Measures a lot from its photos. One unusable photo sends the lot back, with every such photo named. */
export async function assayPhotos(request: AssayRequest): Promise<AssayOutcome> {
  return assayWith(shippedNetworks(), request);
}
