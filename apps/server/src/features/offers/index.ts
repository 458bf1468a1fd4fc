import type { Feature } from '../../feature';

export const offering: Feature = { routes() {} };
