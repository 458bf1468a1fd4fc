import { expect, test } from 'vitest';
import { columnsHolding, filesHolding } from '../../../test/catalogue';
import { formOf, PDF } from '../../../test/files';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';
import { unique } from '../../../test/world';

const { world, services } = await sharedServer();

async function requested() {
  const { student, worker, threadId } = await world.talk();
  const params = { id: threadId };
  const { url } = await student.call('uploadAttachment', {
    params,
    form: formOf({ file: ['sheet.pdf', PDF] }),
  });
  const card = await student.call('requestCorrection', { params, body: { attachmentUrl: url } });
  return { student, worker, params, card };
}

test('the worker returns an entry sheet once, which updates its card', async () => {
  const { student, worker, params, card } = await requested();
  const correction = { params: { id: card.entrySheet.id }, body: { text: 'Lead with the result.' } };
  expect((await refusal(student.call('returnCorrection', correction))).code).toBe('not_allowed');
  await worker.call('returnCorrection', correction);
  expect((await refusal(worker.call('returnCorrection', correction))).code).toBe('wrong_state');
  expect(
    (await student.call('listMessages', { params, query: { after: card.changedAt } })).items,
  ).toMatchObject([{ id: card.id, entrySheet: { state: 'returned' } }, { kind: 'correction' }]);
});

test('corrected text and the annotated file leave with the student', async () => {
  const { student, worker, params, card } = await requested();
  const mark = unique();
  const form = formOf({ file: [`${mark}.pdf`, Buffer.concat([PDF, Buffer.from(mark)])] });
  const { url } = await worker.call('uploadAttachment', { params, form });
  const { id } = await worker.call('returnCorrection', {
    params: { id: card.entrySheet.id },
    body: { text: mark, attachmentUrl: url },
  });
  expect(await filesHolding(services.files.root, [mark])).toHaveLength(1);

  await student.call('deleteAccount');
  expect(await columnsHolding(services.db, [mark])).toEqual([]);
  expect(await filesHolding(services.files.root, [mark])).toEqual([]);
  expect((await worker.call('listMessages', { params })).items.at(-1)).toMatchObject({
    id,
    kind: 'notice',
    attachment: null,
  });
});
