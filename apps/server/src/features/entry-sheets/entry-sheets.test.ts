import { expect, test } from 'vitest';
import { formOf, PDF } from '../../../test/files';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';

const { world } = await sharedServer();

test('the worker returns an entry sheet once, which updates its card', async () => {
  const { student, worker, threadId } = await world.talk();
  const params = { id: threadId };
  const { url } = await student.call('uploadAttachment', {
    params,
    form: formOf({ file: ['sheet.pdf', PDF] }),
  });
  const card = await student.call('requestCorrection', { params, body: { attachmentUrl: url } });
  const correction = { params: { id: card.entrySheet.id }, body: { text: 'Lead with the result.' } };
  expect((await refusal(student.call('returnCorrection', correction))).code).toBe('not_allowed');
  await worker.call('returnCorrection', correction);
  expect((await refusal(worker.call('returnCorrection', correction))).code).toBe('wrong_state');
  expect(
    (await student.call('listMessages', { params, query: { after: card.changedAt } })).items,
  ).toMatchObject([{ id: card.id, entrySheet: { state: 'returned' } }, { kind: 'correction' }]);
});
