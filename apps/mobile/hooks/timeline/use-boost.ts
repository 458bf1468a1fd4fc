import { LIMITS, type Post } from '@alumni/contract';
import { useAccount } from '@/hooks/use-account';
import { useRouteWrite } from '@/hooks/use-route-write';
import { promptForPremium } from '@/lib/premium-prompt';
import { confirm, showToast } from '@/lib/prompts';
import { TIMELINE_ROUTES } from '@/lib/stale-routes';

const { boostPoints, boostHours, monthlyPoints } = LIMITS;

export interface Boost {
  /** Asks before any point is spent. */
  start: (post: Post) => Promise<void>;
  disabled: boolean;
}

export function useBoost(): Boost {
  const { points } = useAccount();
  const write = useRouteWrite('boostPost', {
    refresh: [...TIMELINE_ROUTES, 'getAccount'],
    onDone: () => showToast(`Boosted for ${boostHours} hours.`),
  });

  async function start({ id }: Post): Promise<void> {
    const terms = `${boostPoints} points keep your question at the top for ${boostHours} hours. You have ${points}.`;
    if (points < boostPoints) {
      const message = `${terms} Premium brings ${monthlyPoints} points a month.`;
      return promptForPremium(message, 'Not enough points');
    }
    const question = {
      title: 'Boost this question?',
      message: terms,
      confirmLabel: `Use ${boostPoints} points`,
    };
    if (await confirm(question)) await write.run({ params: { id }, body: {} });
  }

  return { start, disabled: write.disabled };
}
