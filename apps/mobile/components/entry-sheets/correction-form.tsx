import { correctionInput, LIMITS, type Message } from '@alumni/contract';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { AttachmentView } from '@/components/chat/attachment-view';
import { FormField, FormSubmit, FormText } from '@/components/form';
import { Card, ScrollScreen, Text } from '@/components/ui';
import { useThreadWrite } from '@/hooks/talks/use-thread-write';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { FileField, useFileChoice } from './file-field';

interface Props {
  header: ReactElement;
  threadId: string;
  sheetId: string;
  /** The student's request, if it is among the loaded messages. */
  request: Message | undefined;
}

export function CorrectionForm({ header, threadId, sheetId, request }: Props): ReactElement {
  const correction = useThreadWrite('returnCorrection', threadId);
  const form = useCheckedForm({
    schema: correctionInput,
    defaults: { text: '', attachmentUrl: null },
    send: (body) => correction.send({ params: { id: sheetId }, body }),
    onDone: () => router.dismissTo(`/threads/${threadId}`),
  });
  const file = useFileChoice(threadId, (url) => {
    form.setValue('attachmentUrl', url ?? null, { shouldDirty: true });
    form.clearErrors();
  });
  return (
    <ScrollScreen
      header={header}
      footer={<FormSubmit form={form} label="Send correction" disabled={!!file.upload.uploading} />}
    >
      {request?.attachment && (
        <Card>
          <AttachmentView attachment={request.attachment} />
          {request.text !== '' && <Text selectable>{request.text}</Text>}
        </Card>
      )}
      <FormText
        form={form}
        name="text"
        label="Corrected text"
        hint="Write it here, attach an annotated file, or do both."
        multiline
        limit={LIMITS.message}
      />
      <FormField form={form} name="attachmentUrl">
        {({ error }) => <FileField label="Annotated file" error={error} file={file} />}
      </FormField>
    </ScrollScreen>
  );
}
