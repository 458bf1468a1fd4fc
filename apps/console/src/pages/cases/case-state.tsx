import type { CaseSummary } from '@alumni/contract/console';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/layout';

export function CaseState({ state, removed }: Pick<CaseSummary, 'state' | 'removed'>): ReactElement {
  if (state === 'open') return <Badge tone="warning">Waiting</Badge>;
  if (state === 'dismissed') return <Badge>Dismissed</Badge>;
  return <Badge tone="danger">{removed ? 'Removed' : 'Acted on'}</Badge>;
}
