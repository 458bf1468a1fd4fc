import type { MarkedText } from '@alumni/contract/console';
import type { ReactElement, ReactNode } from 'react';

/** A text with its matches marked, and why they matched. */
export function Marked({ text, spans, reasons }: MarkedText): ReactElement {
  const parts: ReactNode[] = [];
  let shownTo = 0;
  for (const [start, end] of [...spans].sort(([a], [b]) => a - b)) {
    if (end <= shownTo) continue;
    parts.push(
      text.slice(shownTo, start),
      <mark key={end}>{text.slice(Math.max(start, shownTo), end)}</mark>,
    );
    shownTo = end;
  }
  return (
    <div>
      {text && (
        <blockquote>
          {parts}
          {text.slice(shownTo)}
        </blockquote>
      )}
      <p className="quiet">{reasons.join(' ')}</p>
    </div>
  );
}
