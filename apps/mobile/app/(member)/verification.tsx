import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { BackHeader, Badge, Button, Callout, NoticeCard, ScrollScreen } from '@/components/ui';
import { DocumentsForm } from '@/components/verification/documents-form';
import { STANDINGS } from '@/constants/verification';
import { useProfile } from '@/hooks/use-account';

export default function Verification(): ReactElement {
  const { role, verifyStatus, verifyReason } = useProfile();
  const [replacing, setReplacing] = useState(false);
  if (role !== 'worker') return <Redirect href="/" />;

  const { badge, ...standing } = STANDINGS[verifyStatus];
  const header = <BackHeader title="Verification" />;
  if (verifyStatus === 'approved' || (verifyStatus === 'pending' && !replacing)) {
    return (
      <ScrollScreen key="status" centred header={header}>
        <NoticeCard {...standing}>
          <Badge label={badge} tone={standing.tone} />
          <Button label="Go to Search" onPress={() => router.dismissTo('/')} />
          {verifyStatus === 'pending' && (
            <Button variant="plain" label="Replace my documents" onPress={() => setReplacing(true)} />
          )}
        </NoticeCard>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header}>
      {verifyStatus === 'rejected' ? (
        <Callout {...standing} message={verifyReason ?? 'Send new ones below.'} />
      ) : (
        <Callout {...STANDINGS.none} />
      )}
      <DocumentsForm onSent={() => setReplacing(false)} />
    </ScrollScreen>
  );
}
