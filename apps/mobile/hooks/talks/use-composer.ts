import { ApiError, hasContent, messageInput } from '@alumni/contract';
import { useOfflineRefusal } from '@/hooks/use-offline-refusal';
import { canSend, EMPTY_DRAFT, type Draft } from '@/lib/talks/talk-store';
import { refuseText } from '@/services/screening';
import { useTalkClient, useTalks } from './use-talks';

interface Composer {
  draft: Draft;
  refusal: string | null;
  /** Connected and caught up. */
  ready: boolean;
  hasContent: boolean;
  edit: (change: Partial<Draft>) => void;
  /** Returns whether the draft left. One that is refused stays, with the reason. */
  send: () => boolean;
}

export function useComposer(threadId: string): Composer {
  const client = useTalkClient();
  const draft = useTalks((state) => state.drafts[threadId] ?? EMPTY_DRAFT);
  const ready = useTalks((state) => canSend(state, threadId));
  const edit = (change: Partial<Draft>): void => client.editDraft(threadId, change);
  const message = { text: draft.text, attachmentUrl: draft.attachment?.url };
  const foreseen = useOfflineRefusal(messageInput, message);

  function send(): boolean {
    if (!ready || !hasContent(message)) return false;
    const parsed = messageInput.safeParse(message);
    const refusal = parsed.success
      ? refuseText(messageInput, parsed.data)
      : ApiError.fromIssues(parsed.error.issues);
    if (refusal) edit({ refusal: refusal.message });
    return !refusal && client.sendDraft(threadId);
  }

  return { draft, refusal: foreseen ?? draft.refusal, ready, hasContent: hasContent(message), edit, send };
}
