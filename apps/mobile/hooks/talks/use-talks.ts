import { use } from 'react';
import { useStore } from 'zustand';
import { TalksContext } from '@/context/talks';
import type { TalkClient } from '@/lib/talks/talk-client';
import type { TalkState } from '@/lib/talks/talk-store';

export function useTalkClient(): TalkClient {
  const client = use(TalksContext);
  if (!client) throw new Error('This screen belongs under LiveTalks.');
  return client;
}

export function useTalks<Part>(select: (state: TalkState) => Part): Part {
  return useStore(useTalkClient().store, select);
}
