import type { RouteTable } from '../core/route';

export const offerRoutes = {} as const satisfies RouteTable;
