import type { ServiceInfo } from '@alumni/contract';
import { queryClient, routeKey } from './query-cache';

/** The time by the server's clock, which decides what is past. The phone's may be set wrong. */
export function serverNow(): Date {
  const info = queryClient.getQueryState<ServiceInfo>(routeKey('getServiceInfo'));
  const ahead = info?.data ? Date.parse(info.data.now) - info.dataUpdatedAt : 0;
  return new Date(Date.now() + ahead);
}
