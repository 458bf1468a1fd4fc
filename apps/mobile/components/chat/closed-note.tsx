import type { Thread } from '@alumni/contract';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Callout } from '@/components/ui';

type ClosedState = Exclude<Thread['state'], 'open'>;

const NOTES: Record<ClosedState, ComponentProps<typeof Callout>> = {
  blocked_by_you: {
    message: 'You blocked this person. Neither of you can send messages.',
    action: { label: 'Blocked users', onPress: () => router.push('/blocked') },
  },
  not_verified: {
    title: 'You are not verified',
    message: 'You can write again once a moderator has approved your documents.',
    action: { label: 'See status', onPress: () => router.push('/verification') },
  },
  unavailable: { message: 'This person cannot be reached at the moment. You can still read this talk.' },
  withdrawn: { message: 'This person has left the service, so this talk is closed.' },
};

/** Stands in place of the composer in a thread that takes no messages. */
export function ClosedNote({ state }: { state: ClosedState }): ReactElement {
  return <Callout tone="neutral" icon="lock-closed" {...NOTES[state]} />;
}
