import { consoleRoutes, type Submission } from '@alumni/contract/console';
import { type ReactElement, useState } from 'react';
import { useServerForm } from '../../hooks/use-server-form';
import { notify } from '../../lib/notice';
import { call } from '../../lib/server';
import { ServerButton } from '../../ui/button';
import { DialogButton } from '../../ui/dialog';
import { Form, SentenceField, Submit } from '../../ui/form';
import { Card } from '../../ui/layout';
import { Option } from '../../ui/option';

const USUAL_REASONS = {
  Unreadable: 'A document is too blurred or cropped to read. Please photograph it again.',
  'Name differs': 'The name on a document differs from the legal name that you gave.',
  'Company differs': 'The document does not show the company on your profile.',
  Expired: 'A document has expired. Please send a current one.',
};

interface VerdictProps {
  submission: Submission;
  onDecided(): Promise<void>;
}

function Rejection({ submission: { id, profile }, onDecided }: VerdictProps): ReactElement {
  const form = useServerForm({
    schema: consoleRoutes.reject.body,
    initial: { reason: '' },
    draft: `rejection ${id}`,
    async send(body) {
      await call('reject', { params: { id }, body });
      notify(`Rejected the documents of ${profile.displayName}.`, `/verification/${id}`);
      await onDecided();
    },
  });
  function fillIn(reason: string): void {
    form.fields.setValue('reason', reason, { shouldValidate: true });
    form.fields.setFocus('reason');
  }
  return (
    <Form form={form}>
      <SentenceField
        name="reason"
        label="Reason"
        hint="The worker will read this, and can send new documents."
      />
      <div className="cluster" role="group" aria-label="Usual wordings">
        {Object.entries(USUAL_REASONS).map(([name, reason]) => (
          <button key={name} type="button" className="chip" onClick={() => fillIn(reason)}>
            {name}
          </button>
        ))}
      </div>
      <Submit look="destructive">Reject the documents</Submit>
    </Form>
  );
}

export function Verdict({ submission, onDecided }: VerdictProps): ReactElement {
  const { id, profile } = submission;
  const [recruiter, setRecruiter] = useState(false);
  async function approve(): Promise<void> {
    await call('approve', { params: { id }, body: { recruiter } });
    notify(`Approved ${profile.displayName}.`, `/verification/${id}`);
    await onDecided();
  }
  return (
    <Card title="Decision">
      <p className="quiet">Both documents should bear the legal name, and the second the company.</p>
      {profile.recruiterRequested && (
        <p className="banner" data-tone="info">
          They ask to be a recruiter.
        </p>
      )}
      <Option
        type="checkbox"
        label="Grant the recruiter flag"
        shortcut="G"
        checked={recruiter}
        onChange={() => setRecruiter(!recruiter)}
      />
      <ServerButton look="filled" shortcut="Shift+A" send={approve}>
        Approve
      </ServerButton>
      <DialogButton
        look="danger"
        shortcut="R"
        title="Reject these documents?"
        dialog={() => <Rejection submission={submission} onDecided={onDecided} />}
      >
        Reject
      </DialogButton>
    </Card>
  );
}
