import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import { useServiceInfo } from '@/hooks/use-account';

/** Who runs this service, after a lead-in such as "Questions?". Nothing if the operator has named nobody. */
export function OperatorContact({ lead, center }: { lead: string; center?: boolean }): ReactElement | null {
  const contact = useServiceInfo()?.operatorContact;
  if (!contact) return null;
  return (
    <Text selectable variant="small" ink="quiet" center={center}>
      {lead} Contact <Text variant="label">{contact}</Text>
    </Text>
  );
}
