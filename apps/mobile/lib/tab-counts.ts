import type { TabName } from '@alumni/palette';
import { create } from 'zustand';

/** How many things wait behind each tab. */
export const useTabCounts = create<Partial<Record<TabName, number>>>(() => ({}));

export function setTabCount(tab: TabName, count: number): void {
  useTabCounts.setState({ [tab]: count });
}
