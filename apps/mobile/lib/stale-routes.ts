import type { RouteName, ServerFrame, Topic } from '@alumni/contract';

export const THREAD_ROUTES: RouteName[] = ['listThreads', 'getInbox'];
export const REQUEST_ROUTES: RouteName[] = [
  ...THREAD_ROUTES,
  'listRequests',
  'getPerson',
  'getRequestAllowance',
];
export const VISIT_ROUTES: RouteName[] = ['listUpcomingVisits', 'getVisit'];
export const TIMELINE_ROUTES: RouteName[] = ['listPosts', 'getPost', 'listComments'];
export const OFFER_ROUTES: RouteName[] = [
  'getInbox',
  'listOffers',
  'listPostings',
  'getOfferObstacle',
  'getPostingObstacle',
];

const BY_TOPIC: Record<Topic, RouteName[]> = {
  account: [
    'getAccount',
    'getThread',
    'getPerson',
    'listYellowCards',
    'getSubscription',
    'listPoints',
    'getPostingObstacle',
  ],
  threads: [...REQUEST_ROUTES, ...VISIT_ROUTES, 'getThread'],
  offers: OFFER_ROUTES,
  timeline: TIMELINE_ROUTES,
  people: ['searchPeople', 'getPerson', 'listReviews'],
  refuse_list: ['getRefuseList'],
};

/** The routes whose cached answers a frame makes out of date. */
export function staleRoutes(frame: ServerFrame): RouteName[] {
  switch (frame.type) {
    case 'message':
      return frame.message.kind === 'visit' ? [...THREAD_ROUTES, ...VISIT_ROUTES] : THREAD_ROUTES;
    case 'removed':
      return [...THREAD_ROUTES, ...VISIT_ROUTES, 'getThread'];
    case 'request_state':
      return REQUEST_ROUTES;
    case 'changed':
      return BY_TOPIC[frame.topic];
    case 'error':
      return frame.code === 'text_refused' ? ['getRefuseList'] : ['getThread', 'getAccount'];
    case 'ready':
      // Anything may have changed while the socket was down.
      return [
        ...BY_TOPIC.threads,
        ...BY_TOPIC.offers,
        ...BY_TOPIC.timeline,
        'getAccount',
        'getSubscription',
        'getRefuseList',
        'getServiceInfo',
      ];
    default:
      return [];
  }
}
