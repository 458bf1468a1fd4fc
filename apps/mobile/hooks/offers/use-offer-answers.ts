import { LIMITS, type Offer, type Posting } from '@alumni/contract';
import { router } from 'expo-router';
import { askToNotify } from '@/hooks/talks/use-alerts';
import { useRouteWrite, type Press } from '@/hooks/use-route-write';
import { showToast } from '@/lib/prompts';
import { OFFER_ROUTES, THREAD_ROUTES } from '@/lib/stale-routes';

/** The props of the two buttons with which a student answers an offer or a posting. */
export function useOfferAnswers({ id, kind }: Offer | Posting): Record<'accept' | 'decline', Press> {
  const isPosting = kind === 'internship';
  const input = { params: { id } };
  const accept = useRouteWrite(isPosting ? 'acceptPosting' : 'acceptOffer', {
    refresh: [...OFFER_ROUTES, ...THREAD_ROUTES],
    onDone: ({ threadId }) => {
      askToNotify();
      router.push(`/threads/${threadId}`);
    },
  });
  const decline = useRouteWrite(isPosting ? 'declinePosting' : 'declineOffer', {
    refresh: OFFER_ROUTES,
    onDone: () => showToast('Declined.'),
  });

  const question = {
    title: `Decline this ${kind}?`,
    message: isPosting
      ? 'It leaves your list for good. The recruiter is not told.'
      : `Its sender cannot send you another for ${LIMITS.declineWaitDays} days.`,
    confirmLabel: `Decline ${kind}`,
    danger: true,
  };

  const disabled = accept.disabled || decline.disabled;
  return {
    accept: { ...accept.press(input), disabled },
    decline: { ...decline.press(input, question), disabled },
  };
}
