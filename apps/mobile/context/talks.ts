import { createContext } from 'react';
import type { TalkClient } from '@/lib/talks/talk-client';

export const TalksContext = createContext<TalkClient | null>(null);
