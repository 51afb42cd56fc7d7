import { hash } from 'node:crypto';
import canonicalize from 'canonicalize';

/** RFC 8785: one spelling for each value, so that anyone can work out the same hash. */
export function canonicalJson(value: object): string {
  return canonicalize(value) as string;
}

export function sha256(content: string | Uint8Array): string {
  return hash('sha256', content, 'hex');
}
