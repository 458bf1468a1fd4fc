import { LIMITS, type Attachment } from '@alumni/contract';
import { useState, type ReactElement } from 'react';
import { UploadStatus } from '@/components/chat/upload-status';
import { Button, Field, Row } from '@/components/ui';
import { useUpload, type Upload } from '@/hooks/talks/use-upload';

interface FileChoice {
  upload: Upload;
  attachment: Attachment | null;
  onRemove: () => void;
}

export function useFileChoice(threadId: string, onChange: (url: string | undefined) => void): FileChoice {
  const [attachment, setAttachment] = useState<Attachment | null>(null);
  function choose(next: Attachment | null): void {
    setAttachment(next);
    onChange(next?.url);
  }
  return { upload: useUpload(threadId, choose), attachment, onRemove: () => choose(null) };
}

export function FileField({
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
