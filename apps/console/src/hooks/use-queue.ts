import { useEffect, useRef } from 'react';
import { useNavigate, useParams } from 'react-router';
import { queries, refreshAll } from '../lib/server';
import type { Pages } from './use-server';

export interface Queue<Item> {
  path: string;
  pages: Pages<Item>;
  /** From the address, so that what arrives or leaves never changes the item under a moderator's hand. */
  openId: string | undefined;
  move(by: 1 | -1): void;
  /** Opens the item that followed the one just decided. */
  advance(): Promise<void>;
}

export function useQueue<Item extends { id: string }>(path: string, pages: Pages<Item>): Queue<Item> {
  const openId = useParams().id;
  const navigate = useNavigate();
  const ids = pages.data?.map(({ id }) => id) ?? [];
  const position = openId ? ids.indexOf(openId) : -1;
  const [firstId] = ids;
  const decidedHere = useRef<string>(undefined);
  const lastListed = useRef<string>(undefined);

  useEffect(() => {
    if (!openId && firstId && firstId !== decidedHere.current)
      void navigate(`${path}/${firstId}`, { replace: true });
  }, [openId, firstId, navigate, path]);

  // If it leaves the queue while open, a colleague has decided it: show what they did.
  const isListed = position >= 0;
  useEffect(() => {
    if (!isListed && openId && openId === lastListed.current && openId !== decidedHere.current)
      void refreshAll();
    lastListed.current = isListed ? openId : undefined;
  }, [isListed, openId]);

  function move(by: 1 | -1): void {
    const id = isListed ? ids[position + by] : firstId;
    if (position + by >= ids.length - 1) pages.loadMore?.();
    if (id) void navigate(`${path}/${id}`);
  }

  async function advance(): Promise<void> {
    decidedHere.current = openId;
    void queries.invalidateQueries({ queryKey: ['countQueues'] });
    const waiting = (await pages.refetch()).map(({ id }) => id).filter((id) => id !== openId);
    const movedOnMeanwhile = !location.pathname.endsWith(`${path}/${openId}`);
    if (movedOnMeanwhile) return;
    const next = ids.slice(position + 1).find((id) => waiting.includes(id)) ?? waiting[0];
    await navigate(next ? `${path}/${next}` : path);
  }

  return { path, pages, openId, move, advance };
}
