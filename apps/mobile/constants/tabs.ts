import type { TabName } from '@alumni/palette';
import type { IconName } from '@/components/ui';

export interface TabItem {
  route: string;
  name: TabName;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: readonly TabItem[] = [
  { route: 'index', name: 'search', label: 'Search', icon: 'search-outline', activeIcon: 'search' },
  {
    route: 'timeline',
    name: 'timeline',
    label: 'Timeline',
    icon: 'newspaper-outline',
    activeIcon: 'newspaper',
  },
  { route: 'talks', name: 'talks', label: 'Talks', icon: 'chatbubbles-outline', activeIcon: 'chatbubbles' },
  { route: 'offers', name: 'offers', label: 'Offers', icon: 'briefcase-outline', activeIcon: 'briefcase' },
  { route: 'my-page', name: 'myPage', label: 'My page', icon: 'person-outline', activeIcon: 'person' },
];
