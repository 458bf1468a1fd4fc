import { useEffect, useState } from 'react';

/** The text once it has stopped changing, so that a search is not sent for every key. */
export function useSettled(text: string, delayMs = 300): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), delayMs);
    return () => clearTimeout(timer);
  }, [text, delayMs]);
  return text === '' ? '' : settled;
}
