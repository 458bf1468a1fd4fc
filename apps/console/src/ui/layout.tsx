import type { Tone } from '@alumni/palette';
import type { ReactElement, ReactNode } from 'react';

interface PageProps {
  title: string;
  about?: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

export function TabTitle({ children }: { children: string }): ReactElement {
  return <title>{`${children} · Alumni Match console`}</title>;
}

export function Page({ title, about, action, children }: PageProps): ReactElement {
  return (
    <main className="page stack">
      <TabTitle>{title}</TabTitle>
      <header className="spread">
        <div>
          <h1>{title}</h1>
          {about && <p className="quiet">{about}</p>}
        </div>
        {action}
      </header>
      {children}
    </main>
  );
}

export function Card({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <section className="card stack" aria-label={title}>
      {title && <h2>{title}</h2>}
      {children}
    </section>
  );
}

/** A main column with a narrow one beside it, or beneath it when there is no room. */
export function Columns({ side, children }: { side: ReactNode; children: ReactNode }): ReactElement {
  return (
    <div className="columns">
      <div className="stack">{children}</div>
      <div className="stack">{side}</div>
    </div>
  );
}

export function Badge({ tone = 'neutral', children }: { tone?: Tone; children: ReactNode }): ReactElement {
  return (
    <span className="badge" data-tone={tone}>
      {children}
    </span>
  );
}

export function Avatar({ name }: { name: string }): ReactElement {
  return (
    <span className="avatar" data-tone="accent" aria-hidden>
      {[...name][0]?.toUpperCase()}
    </span>
  );
}

export function Facts({ facts }: { facts: Record<string, string> }): ReactElement {
  return (
    <dl className="facts">
      {Object.entries(facts).map(([name, value]) => (
        <div key={name}>
          <dt>{name}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

interface SegmentsProps<Value extends string> {
  label: string;
  names: Record<Value, string>;
  chosen: Value;
  choose(value: Value): void;
}

export function Segments<Value extends string>({
  label,
  names,
  chosen,
  choose,
}: SegmentsProps<Value>): ReactElement {
  return (
    <div className="cluster" role="group" aria-label={label}>
      {(Object.keys(names) as Value[]).map((value) => (
        <button
          key={value}
          type="button"
          className="chip"
          aria-pressed={value === chosen}
          onClick={() => choose(value)}
        >
          {names[value]}
        </button>
      ))}
    </div>
  );
}
