import { WITHDRAWN_USER, type Message, type Person, type Thread } from '@alumni/contract';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { affiliationOf } from '@/components/profile/person-line';
import { openReport } from '@/components/safety/report-sheet';
import { Avatar, BackHeader, IconButton, MenuSheet, Screen, type MenuItem } from '@/components/ui';
import { useTalks } from '@/hooks/talks/use-talks';
import { useMarkRead } from '@/hooks/talks/use-thread';
import { useBlock } from '@/hooks/use-block';
import { useOnline } from '@/lib/connection';
import { canSend } from '@/lib/talks/talk-store';
import { ClosedNote } from './closed-note';
import { Composer } from './composer';
import { MessageList } from './message-list';

function useMenus(thread: Thread): (other: Person, message: Message | null) => MenuItem[] {
  const block = useBlock();
  return (other, message) => {
    const items: (MenuItem | false)[] = [
      !message &&
        thread.state === 'open' && {
          icon: 'person-outline',
          label: 'View profile',
          onPress: () => router.push(`/people/${other.id}`),
        },
      message
        ? { icon: 'flag-outline', label: 'Report message', onPress: () => openReport('message', message.id) }
        : { icon: 'flag-outline', label: 'Report', onPress: () => openReport('user', other.id) },
      thread.state !== 'blocked_by_you' && {
        icon: 'ban-outline',
        label: 'Block',
        danger: true,
        onPress: () => void block(other),
      },
    ];
    return items.filter((item) => item !== false);
  };
}

export function ThreadView({ thread }: { thread: Thread }): ReactElement {
  const { other, state } = thread;
  const online = useOnline();
  const ready = useTalks((talks) => canSend(talks, thread.id));
  const menuFor = useMenus(thread);
  const [menuOpen, setMenuOpen] = useState(false);
  const [chosen, choose] = useState<Message | null>(null);
  const openMenu = useCallback((message: Message | null) => {
    choose(message);
    setMenuOpen(true);
  }, []);
  useMarkRead(thread.id);

  const header = (
    <BackHeader
      fallback="/talks"
      title={other?.name ?? WITHDRAWN_USER}
      subtitle={online && !ready ? 'Connecting…' : other ? affiliationOf(other) : undefined}
      leading={<Avatar initials={other?.initials ?? null} />}
      actions={
        other && <IconButton icon="ellipsis-vertical" label="Talk options" onPress={() => openMenu(null)} />
      }
    />
  );
  return (
    <Screen
      avoidKeyboard
      header={header}
      footer={state === 'open' ? <Composer thread={thread} /> : <ClosedNote state={state} />}
    >
      <MessageList thread={thread} onOptions={openMenu} />
      {other && (
        <MenuSheet
          title={chosen ? 'This message' : other.name}
          open={menuOpen}
          items={menuFor(other, chosen)}
          onClose={() => setMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
