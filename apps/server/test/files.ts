import sharp from 'sharp';

export const PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n');

export function picture(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'seagreen' } });
}

export function formOf(parts: Record<string, string | [name: string, content: Buffer]>) {
  const form = new FormData();
  for (const [key, part] of Object.entries(parts)) {
    if (typeof part === 'string') form.append(key, part);
    else form.append(key, new Blob([new Uint8Array(part[1])]), part[0]);
  }
  return form;
}

export async function documentsForm(fields: Record<string, string> = {}) {
  const photo = await picture().jpeg().toBuffer();
  return formOf({
    legalName: 'Sato Kenichi',
    ...fields,
    identity: ['id.jpg', photo],
    affiliation: ['card.jpg', photo],
  });
}
