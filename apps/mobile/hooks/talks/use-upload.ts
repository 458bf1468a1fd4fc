import type { ApiError, Attachment } from '@alumni/contract';
import { useEffect, useRef, useState } from 'react';
import { api } from '@/services/api';
import { discardFile } from '@/services/local-file';
import { pickFile, pickPhoto, uploadForm, type PickedFile } from '@/services/pickers';
import { asApiError } from '@/utils/failure';

export interface Upload {
  choosePhoto: () => void;
  chooseFile: () => void;
  /** The name of the file on its way up. */
  uploading: string | null;
  error: ApiError | null;
  /** Set when sending the same file again could help. */
  retry: (() => void) | undefined;
  dismiss: () => void;
}

/** Picks a file and uploads it to a thread, ready to be attached. */
export function useUpload(threadId: string, onUploaded: (attachment: Attachment) => void): Upload {
  const [uploading, setUploading] = useState<string | null>(null);
  const [failure, setFailure] = useState<{ error: ApiError; file?: PickedFile } | null>(null);
  const held = useRef<PickedFile>(null);

  function hold(file: PickedFile | null): void {
    if (held.current && held.current !== file) discardFile(held.current.uri);
    held.current = file;
  }
  useEffect(() => () => hold(null), []);

  async function upload(file: PickedFile): Promise<void> {
    // Out of `held` while it is read, so that leaving the screen does not delete it mid-way.
    if (held.current === file) held.current = null;
    hold(null);
    setFailure(null);
    setUploading(file.name);
    try {
      onUploaded(
        await api('uploadAttachment', { params: { id: threadId }, form: await uploadForm({ file }) }),
      );
      discardFile(file.uri);
    } catch (error) {
      hold(file);
      setFailure({ error: asApiError(error), file });
    } finally {
      setUploading(null);
    }
  }

  function choose(picking: Promise<PickedFile | null>): void {
    picking.then(
      (file) => file && upload(file),
      (error: unknown) => setFailure({ error: asApiError(error) }),
    );
  }

  const again = failure?.error.retryable ? failure.file : undefined;
  return {
    choosePhoto: () => choose(pickPhoto()),
    chooseFile: () => choose(pickFile({ pdf: true })),
    uploading,
    error: failure?.error ?? null,
    retry: again && (() => void upload(again)),
    dismiss: () => setFailure(null),
  };
}
