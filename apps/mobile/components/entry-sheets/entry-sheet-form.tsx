import { entrySheetInput, LIMITS } from '@alumni/contract';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { FormField, FormSubmit, FormText } from '@/components/form';
import { Callout, ScrollScreen } from '@/components/ui';
import { useThreadWrite } from '@/hooks/talks/use-thread-write';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { FileField, useFileChoice } from './file-field';

interface Props {
  header: ReactElement;
  threadId: string;
}

export function EntrySheetForm({ header, threadId }: Props): ReactElement {
  const request = useThreadWrite('requestCorrection', threadId);
  const form = useCheckedForm({
    schema: entrySheetInput,
    defaults: { text: '' },
    send: (body) => request.send({ params: { id: threadId }, body }),
    onDone: () => router.dismissTo(`/threads/${threadId}`),
  });
  const file = useFileChoice(threadId, (url) => {
    if (url) form.setValue('attachmentUrl', url, { shouldDirty: true, shouldValidate: true });
    else form.resetField('attachmentUrl');
  });
  return (
    <ScrollScreen
      header={header}
      footer={<FormSubmit form={form} label="Ask for correction" disabled={!!file.upload.uploading} />}
    >
      <Callout
        icon="eye-off"
        message="Hide your address, phone number and photo first. The file is sent as it is."
      />
      <FormField form={form} name="attachmentUrl">
        {({ error }) => <FileField label="Your entry sheet" error={error} file={file} />}
      </FormField>
      <FormText
        form={form}
        name="text"
        label="Note (optional)"
        placeholder="What would you like them to look at?"
        multiline
        limit={LIMITS.message}
      />
    </ScrollScreen>
  );
}
