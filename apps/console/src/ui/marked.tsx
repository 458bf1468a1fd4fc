import type { MarkedText } from '@alumni/contract/console';
import type { ReactElement, ReactNode } from 'react';

function withMarks({ text, spans }: MarkedText): ReactNode[] {
  const parts: ReactNode[] = [];
  let shownTo = 0;
  for (const [start, end] of [...spans].sort(([a], [b]) => a - b)) {
    if (end <= shownTo) continue;
    parts.push(
      text.slice(shownTo, start),
      <mark key={end} data-tone="warning">
        {text.slice(Math.max(start, shownTo), end)}
      </mark>,
    );
    shownTo = end;
  }
  return [...parts, text.slice(shownTo)];
}

/** A text with its matches marked, and why they matched. */
export function Marked(marked: MarkedText): ReactElement {
  return (
    <div className="stack tight">
      {marked.text && <blockquote>{withMarks(marked)}</blockquote>}
      {marked.reasons.length > 0 && (
        <ul className="reasons" aria-label="Why">
          {[...new Set(marked.reasons)].map((reason) => (
            <li key={reason}>{reason}</li>
          ))}
        </ul>
      )}
    </div>
  );
}
