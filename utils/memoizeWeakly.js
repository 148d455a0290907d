import { memoize } from 'es-toolkit/function';

/** Caches the result of `compute` per object argument, until that object is garbage-collected. */
export function memoizeWeakly(compute) {
  return memoize(compute, { cache: new WeakMap() });
}
