import type { RouteTable } from '../core/route';

export const consoleRoutes = {} as const satisfies RouteTable;
