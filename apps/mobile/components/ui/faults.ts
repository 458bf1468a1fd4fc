import { createContext, useState, type RefObject } from 'react';
import type { ScrollView, Text, View } from 'react-native';

/** The errors that stand under the fields of one scrolling screen. */
interface Faults {
  notes: Set<Text>;
  /** Scrolls to the topmost. */
  reveal: () => void;
}

export const FaultsContext = createContext<Faults | null>(null);

/** Room above an error for the tallest field and its label. */
const LEAD_IN = 200;

export function useFaults(scroll: RefObject<ScrollView | null>, content: RefObject<View | null>): Faults {
  const [faults] = useState<Faults>(() => ({
    notes: new Set(),
    reveal() {
      let topmost = Infinity;
      for (const note of faults.notes) {
        if (!content.current) return;
        note.measureLayout(content.current, (_left, top) => {
          topmost = Math.min(topmost, top);
          scroll.current?.scrollTo({ y: Math.max(0, topmost - LEAD_IN), animated: false });
        });
      }
    },
  }));
  return faults;
}
