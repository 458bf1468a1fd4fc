import type { Post, PostComment } from '@alumni/contract';
import { useState, type ReactElement } from 'react';
import { openReport } from '@/components/safety/report-sheet';
import { MenuSheet, type MenuItem } from '@/components/ui';
import { useBlock } from '@/hooks/use-block';
import { useRouteWrite } from '@/hooks/use-route-write';
import { useOnline } from '@/lib/connection';
import { confirm, showToast } from '@/lib/prompts';
import { TIMELINE_ROUTES } from '@/lib/stale-routes';

export type OpenMenu = (writing: Post | PostComment) => void;

export function nounOf(writing: Post | PostComment): 'question' | 'comment' {
  return 'postId' in writing ? 'comment' : 'question';
}

/** One menu for a whole list. Render `sheet` once on the screen. */
export function useWritingMenu(onPostDeleted?: () => void): { open: OpenMenu; sheet: ReactElement } {
  const [chosen, choose] = useState<Post | PostComment | null>(null);
  const online = useOnline();
  const block = useBlock();
  const deletions = {
    question: useRouteWrite('deletePost', {
      refresh: TIMELINE_ROUTES,
      onDone: () => {
        showToast('Question deleted.');
        onPostDeleted?.();
      },
    }),
    comment: useRouteWrite('deleteComment', {
      refresh: TIMELINE_ROUTES,
      onDone: () => showToast('Comment deleted.'),
    }),
  };

  async function remove(writing: Post | PostComment): Promise<void> {
    const noun = nounOf(writing);
    const agreed = await confirm({
      title: `Delete this ${noun}?`,
      message: `${noun === 'question' ? 'Its comments go with it. ' : ''}This cannot be undone.`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (agreed) await deletions[noun].run({ params: { id: writing.id } });
  }

  function itemsFor(writing: Post | PostComment): MenuItem[] {
    const { id, author, mine } = writing;
    const noun = nounOf(writing);
    if (mine)
      return [
        { icon: 'trash-outline', label: `Delete ${noun}`, danger: true, onPress: () => remove(writing) },
      ];
    const report: MenuItem = {
      icon: 'flag-outline',
      label: `Report ${noun}`,
      detail: author ? undefined : 'Reporting also hides it from you.',
      onPress: () => openReport(noun === 'question' ? 'post' : 'comment', id),
    };
    if (!author) return [report];
    return [report, { icon: 'ban-outline', label: `Block ${author.name}`, onPress: () => block(author) }];
  }

  const sheet = (
    <MenuSheet
      title="Options"
      open={chosen !== null}
      onClose={() => choose(null)}
      items={(chosen ? itemsFor(chosen) : []).map((item) => ({ ...item, disabled: !online }))}
    />
  );
  return { open: choose, sheet };
}
