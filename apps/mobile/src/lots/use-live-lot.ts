import type { Lot, LotState } from '@horti/core';
import { useEffect, useState } from 'react';
import { useLiveEvent, watch } from '../platform/index.ts';

/** A fetched lot with the newest state that the socket has brought. A change draws only the caller again. */
export function useLiveLot(fetched: Lot): Lot {
  const [pushed, setPushed] = useState<LotState | null>(null);
  useEffect(() => watch('lotIds', fetched.id), [fetched.id]);
  useLiveEvent('LotChanged', ({ lot }) => {
    if (lot.id === fetched.id) setPushed((held) => (held?.id === lot.id && held.version >= lot.version ? held : lot));
  });
  return pushed?.id === fetched.id && pushed.version > fetched.version ? { ...fetched, ...pushed } : fetched;
}
