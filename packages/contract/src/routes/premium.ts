import type { RouteTable } from '../core/route';

export const premiumRoutes = {} as const satisfies RouteTable;
