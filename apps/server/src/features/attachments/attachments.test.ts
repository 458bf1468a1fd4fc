import sharp from 'sharp';
import { expect, test } from 'vitest';
import { formOf, PDF, picture } from '../../../test/files';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';

const { world } = await sharedServer();

async function upload(name: string, content: Buffer) {
  const talk = await world.talk();
  const params = { id: talk.threadId };
  const file = await talk.student.call('uploadAttachment', {
    params,
    form: formOf({ file: [name, content] }),
  });
  await talk.student.call('sendMessage', { params, body: { attachmentUrl: file.url } });
  return { ...talk, file, download: { params: { id: file.url.split('/').at(-1) } } };
}

test('a file is judged by its content, not its name', async () => {
  expect((await upload('sheet.png', PDF)).file.mediaType).toBe('application/pdf');
  expect((await refusal(upload('sheet.pdf', Buffer.from('<html></html>')))).code).toBe('unsupported_file');
});

test('a photo is turned upright and loses its metadata', async () => {
  const { worker, download } = await upload(
    'photo.jpg',
    await picture(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  const stored = await sharp(Buffer.from(await worker.call('getFile', download))).metadata();
  expect([stored.width, stored.height, stored.exif]).toEqual([40, 60, undefined]);
});

test('only the thread’s members can open a file', async () => {
  const [{ worker, download }, stranger] = await Promise.all([upload('sheet.pdf', PDF), world.student()]);
  expect(Buffer.from(await worker.call('getFile', download))).toEqual(PDF);
  expect((await refusal(stranger.call('getFile', download))).code).toBe('not_found');
  expect((await refusal(world.client()('getFile', download))).code).toBe('signed_out');
});
