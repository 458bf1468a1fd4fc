import { CircleCheck } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { NavLink } from 'react-router';
import type { Queue } from '../hooks/use-queue';
import { useShortcut } from '../hooks/use-shortcut';
import { TabTitle } from './layout';
import { Paged } from './loaded';
import { Blank } from './states';

interface QueueViewProps<Item> {
  queue: Queue<Item>;
  title: string;
  order: string;
  empty: string;
  row(item: Item): ReactNode;
  children(openId: string): ReactNode;
}

const KEY_HINTS = { J: 'Next', K: 'Previous', Esc: 'Stop typing' };

/** So that the arrow keys scroll the item that has just opened, and Tab goes on from there. */
function takeFocus(pane: HTMLElement | null): void {
  pane?.focus({ preventScroll: true });
}

function reveal(row: HTMLElement | null): void {
  row?.scrollIntoView({ block: 'nearest' });
}

/** A queue, with its open item beside it. */
export function QueueView<Item extends { id: string }>({
  queue: { path, pages, openId, move },
  title,
  order,
  empty,
  row,
  children,
}: QueueViewProps<Item>): ReactElement {
  useShortcut('J', () => move(1));
  useShortcut('K', () => move(-1));
  return (
    <main className="queue">
      <TabTitle>{title}</TabTitle>
      <div className="queue-list">
        <header>
          <h1>{title}</h1>
          <p className="quiet">{order}</p>
        </header>
        <nav className="stack tight" aria-label="Queue">
          <Paged from={pages} empty={openId && <p className="quiet">{empty}.</p>}>
            {(items) =>
              items.map((item) => (
                <NavLink
                  key={item.id}
                  ref={item.id === openId ? reveal : undefined}
                  className="queue-row"
                  to={`${path}/${item.id}`}
                >
                  {row(item)}
                </NavLink>
              ))
            }
          </Paged>
        </nav>
        <footer className="cluster caption">
          {Object.entries(KEY_HINTS).map(([keys, effect]) => (
            <span key={keys}>
              <kbd>{keys}</kbd> {effect}
            </span>
          ))}
        </footer>
      </div>
      <div key={openId} ref={takeFocus} tabIndex={-1} className="queue-item stack">
        {openId
          ? children(openId)
          : pages.data?.length === 0 && (
              <Blank icon={CircleCheck} title={empty}>
                Whatever comes in will open here by itself.
              </Blank>
            )}
      </div>
    </main>
  );
}
