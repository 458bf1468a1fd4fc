import { z } from 'zod';
import { byId, clientId } from '../core/fields';
import { LIMITS } from '../core/limits';
import type { RouteTable } from '../core/route';
import { userText } from '../core/text';
import { attachmentUrl, hasContent, messageSchema } from './threads';

export const entrySheetInput = z.object({
  attachmentUrl,
  /** What the student would like the worker to look at. */
  text: userText('message', { label: 'your note', max: LIMITS.message, optional: true }).default(''),
  clientId,
});

export const correctionInput = z
  .object({
    text: userText('entry_sheet', {
      label: 'the corrected text',
      max: LIMITS.message,
      optional: true,
    }).default(''),
    attachmentUrl: attachmentUrl.nullish(),
    clientId,
  })
  .refine(hasContent, { path: ['text'], error: 'Write the corrected text or attach an annotated file.' });

const asMessage = { method: 'POST', access: 'participant', params: byId, response: messageSchema } as const;

export const entrySheetRoutes = {
  requestCorrection: {
    ...asMessage,
    path: '/api/threads/:id/entry-sheets',
    summary: 'Ask a worker to correct an entry sheet',
    body: entrySheetInput,
  },
  returnCorrection: {
    ...asMessage,
    path: '/api/entry-sheets/:id/return',
    summary: 'Return corrected text or an annotated file',
    body: correctionInput,
  },
} as const satisfies RouteTable;
