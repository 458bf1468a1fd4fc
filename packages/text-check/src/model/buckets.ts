/** Each kind of feature hashes into a part of the table of its own, so that the many do not drown the few. */
const WORDING_BITS = 16;
const IDEA_BITS = 15;
export const BUCKET_COUNT = 2 * 2 ** WORDING_BITS + 2 ** IDEA_BITS;

export const mix = (hash: number, value: number): number =>
  Math.imul(hash ^ value, 0x9e3779b1) ^ (hash >>> 15);

export const japaneseBucket = (hash: number): number => Math.imul(hash, 0x85ebca6b) >>> (32 - WORDING_BITS);
export const spacedBucket = (hash: number): number => japaneseBucket(hash) + (1 << WORDING_BITS);
export const ideaBucket = (hash: number): number =>
  (Math.imul(hash, 0x85ebca6b) >>> (32 - IDEA_BITS)) + (2 << WORDING_BITS);
