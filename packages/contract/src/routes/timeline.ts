import type { RouteTable } from '../core/route';

export const timelineRoutes = {} as const satisfies RouteTable;
