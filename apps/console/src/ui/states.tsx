import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

export function Failure({ message, id }: { message: string | undefined; id?: string }): ReactNode {
  return (
    message && (
      <p id={id} role="alert" className="failure">
        {message}
      </p>
    )
  );
}

interface BlankProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Blank({ icon: Icon, title, children }: BlankProps): ReactElement {
  return (
    <div className="blank">
      <span className="avatar large" data-tone="accent">
        <Icon size={24} />
      </span>
      <h2>{title}</h2>
      <p className="quiet">{children}</p>
    </div>
  );
}

export function Placeholder(): ReactElement {
  return (
    <div className="placeholder" role="progressbar" aria-label="Loading">
      <span />
      <span />
      <span />
    </div>
  );
}
