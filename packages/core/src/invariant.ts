/** Stays on in production: a broken invariant is a fault, and rolls back the transaction around it. */
export function invariant(condition: unknown, promise: string): asserts condition {
  if (!condition) throw new Error(`Broken invariant: ${promise}`);
}
