import { correctionInput, entrySheetInput, LIMITS, type Attachment, type Message } from '@alumni/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AttachmentView } from '@/components/chat/attachment-view';
import { UploadStatus } from '@/components/chat/upload-status';
import { FormField, FormSubmit, FormText } from '@/components/form';
import { Button, Callout, Card, Field, Row, ScrollScreen, Text } from '@/components/ui';
import { useThreadWrite } from '@/hooks/talks/use-thread-write';
import { useUpload, type Upload } from '@/hooks/talks/use-upload';
import { useCheckedForm } from '@/hooks/use-checked-form';

interface FileChoice {
  upload: Upload;
  attachment: Attachment | null;
  onRemove: () => void;
}

function useFileChoice(threadId: string, onChange: (url: string | undefined) => void): FileChoice {
  const [attachment, setAttachment] = useState<Attachment | null>(null);
  function choose(next: Attachment | null): void {
    setAttachment(next);
    onChange(next?.url);
  }
  return { upload: useUpload(threadId, choose), attachment, onRemove: () => choose(null) };
}

function FileField({
  label,
  error,
  file,
}: {
  label: string;
  error?: string;
  file: FileChoice;
}): ReactElement {
  const { upload, attachment } = file;
  return (
    <Field label={label} error={error} hint={`A PDF or an image, up to ${LIMITS.fileBytes / 2 ** 20} MB.`}>
      <UploadStatus {...file} />
      {!attachment && !upload.uploading && (
        <Row>
          <Button
            grow
            variant="outlined"
            icon="document-outline"
            label="Choose file"
            onPress={upload.chooseFile}
          />
          <Button grow variant="outlined" icon="image-outline" label="Photo" onPress={upload.choosePhoto} />
        </Row>
      )}
    </Field>
  );
}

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

interface CorrectionProps extends Props {
  sheetId: string;
  /** The student's request, if it is among the loaded messages. */
  request: Message | undefined;
}

export function CorrectionForm({ header, threadId, sheetId, request }: CorrectionProps): ReactElement {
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
