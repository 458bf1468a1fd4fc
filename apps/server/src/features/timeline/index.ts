import type { Feature } from '../../feature';

export const timeline: Feature = { routes() {} };
