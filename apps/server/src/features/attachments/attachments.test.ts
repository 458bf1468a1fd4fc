import { parse as parseDisposition } from 'content-disposition';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { newScene } from '../../../test/every-route/scene';
import { formOf, PDF, picture } from '../../../test/files';
import { refusal } from '../../../test/refusal';
import { sharedServer } from '../../../test/server';

const server = await sharedServer();
const { world } = server;

const scene = await newScene(server);
const params = { id: await scene.thread() };
const photo = await picture().jpeg().toBuffer();

async function upload(name: string, content: Buffer) {
  const file = await scene.student.call('uploadAttachment', {
    params,
    form: formOf({ file: [name, content] }),
  });
  await scene.student.call('sendMessage', { params, body: { attachmentUrl: file.url } });
  return { worker: scene.worker, file, download: { params: { id: file.url.split('/').at(-1) } } };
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

test.each([
  ['IMG_0001.JPG', 'IMG_0001.jpg'],
  ['IMG_0001.HEIC', 'IMG_0001.jpg'],
  ['scan.jfif ', 'scan.jpg'],
  ['scan', 'scan.jpg'],
  ['.jpeg', 'file.jpg'],
  ['ES_v1.2 (100%).jpeg', 'ES_v1.2 (100%).jpg'],
  ['C:\\Users\\yui\\draft "B".jpg', 'draft "B".jpg'],
  ['志望動機（下書き）.jpg', '志望動機(下書き).jpg'],
  ['ガクチカ.jpg'.normalize('NFD'), 'ガクチカ.jpg'],
  [encodeURIComponent('自己PR 第2稿.jpg'), '自己PR 第2稿.jpg'],
  ['達成率100%達成.jpg', '達成率100%達成.jpg'],
  [encodeURIComponent(`${'志望動機'.repeat(10)}.jpg`), `${'志望動機'.repeat(10)}.jpg`],
  ['1／6版\u202e.jpg', '1_6版.jpg'],
])('a file named %s arrives and downloads as %s', async (given, name) => {
  const { worker, file } = await upload(given, photo);
  expect(file.name).toBe(name);
  const { headers } = await fetch(server.url + file.url, {
    method: 'HEAD',
    headers: { authorization: `Bearer ${worker.token}` },
  });
  expect(parseDisposition(headers.get('content-disposition') ?? '').parameters.filename).toBe(name);
});

test.each([
  ['a progressive JPEG', () => picture().jpeg({ progressive: true }).toBuffer()],
  ['a scanner’s CMYK JPEG', () => picture().toColourspace('cmyk').jpeg().toBuffer()],
  [
    'a motion photo, with its video after the image',
    async () => Buffer.concat([photo, Buffer.alloc(500, 'ftypmp42')]),
  ],
  ['a 16-bit PNG', () => picture().toColourspace('rgb16').png().toBuffer()],
  ['a transparent WebP', () => picture().ensureAlpha(0.5).webp().toBuffer()],
])('%s is taken', async (_, make) => {
  expect((await upload('picture', await make())).file).toMatchObject({ width: 60, height: 40 });
});

test('a long screenshot keeps its width, and a huge photo is scaled down', async () => {
  const sizeOf = async (width: number, height: number) =>
    (await upload('picture', await picture(width, height).jpeg().toBuffer())).file;
  expect(await sizeOf(400, 9000)).toMatchObject({ width: 400, height: 9000 });
  expect(await sizeOf(4800, 3600)).toMatchObject({ width: 4096, height: 3072 });
});

test.each([
  ['', /empty/],
  ['plain notes', /not an image or a PDF/],
  ['<svg xmlns="http://www.w3.org/2000/svg"/>', /not an image or a PDF/],
  ['GIF89a\x01\0\x01\0', /GIF files cannot be sent/],
  ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', /HEIC.*Save it as a JPEG/],
  ['\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1', /Office documents.*Save it as a PDF/],
  [photo.toString('latin1', 0, 200), /damaged/],
])('a file that cannot be taken is told why (%#)', async (bytes, cause) => {
  expect((await refusal(upload('sheet.pdf', Buffer.from(bytes, 'latin1')))).fields?.file).toMatch(cause);
});
