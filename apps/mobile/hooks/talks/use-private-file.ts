import type { Attachment } from '@alumni/contract';
import { useEffect, useState } from 'react';
import { useOnline } from '@/lib/connection';
import { showToast } from '@/lib/prompts';
import { api } from '@/services/api';
import { discardFile } from '@/services/local-file';
import { holdFile, offerFile, type FileLabel } from '@/services/private-file';
import { asApiError } from '@/utils/failure';

function fetchAttachment(url: string, signal?: AbortSignal): Promise<ArrayBuffer> {
  return api('getFile', { params: { id: url.slice(url.lastIndexOf('/') + 1) }, signal });
}

/** A private image's local address. It stays on the device only while it is on screen. */
export function usePrivateImage({ url, name, mediaType }: Attachment): {
  uri: string | null;
  failed: boolean;
} {
  const [uri, setUri] = useState<string | null>(null);
  const [failed, setFailed] = useState(false);
  const online = useOnline();
  useEffect(() => {
    if (uri || !online) return;
    const controller = new AbortController();
    const { signal } = controller;
    fetchAttachment(url, signal)
      .then((bytes) => signal.aborted || setUri(holdFile(bytes, { name, mediaType })))
      .catch(() => signal.aborted || setFailed(true));
    return () => controller.abort();
  }, [url, name, mediaType, uri, online]);
  useEffect(() => (uri ? () => discardFile(uri) : undefined), [uri]);
  return { uri, failed: !uri && (failed || !online) };
}

interface Download {
  start: () => void;
  busy: boolean;
}

function useDownload(fetchBytes: () => Promise<ArrayBuffer>, label: FileLabel): Download {
  const [busy, setBusy] = useState(false);
  async function start(): Promise<void> {
    setBusy(true);
    try {
      // Only the fetch counts as busy: iOS never answers when a share is chosen and then cancelled.
      const bytes = await fetchBytes().finally(() => setBusy(false));
      await offerFile(bytes, label);
    } catch (error) {
      const { message, retryable } = asApiError(error);
      showToast(message, {
        tone: 'danger',
        action: retryable ? { label: 'Retry', onPress: start } : undefined,
      });
    }
  }
  return { start: () => void start(), busy };
}

export function useAttachmentDownload(attachment: Attachment): Download {
  return useDownload(() => fetchAttachment(attachment.url), attachment);
}

export function useCalendarDownload(visitId: string): Download {
  const label = { name: 'visit.ics', mediaType: 'text/calendar' };
  return useDownload(() => api('getVisitCalendar', { params: { id: visitId } }), label);
}
