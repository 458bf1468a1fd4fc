import { ShieldCheck } from 'lucide-react';
import type { ReactElement } from 'react';

export function Brand(): ReactElement {
  return (
    <div className="brand">
      <ShieldCheck />
      <strong>Alumni Match</strong>
    </div>
  );
}
