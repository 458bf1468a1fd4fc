import type { Page } from '@playwright/test';

export const PICTURE = 'apps/mobile/assets/logo.png';

export const PDF = {
  name: 'エントリーシート.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n'),
};

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const input = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message' });
export const message = (page: Page, text: string) => page.getByRole('log').getByText(text, { exact: true });

export async function write(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

export async function choose(page: Page, opener: string, file: string | typeof PDF) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await (await chooser).setFiles(file);
}

export async function download(page: Page, name: string) {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name }).click();
  const file = await started;
  return {
    name: file.suggestedFilename(),
    bytes: Buffer.concat(await (await file.createReadStream()).toArray()),
  };
}

export const pledge = (page: Page) => page.getByRole('checkbox', { name: /no alcohol/ });
export const card = (page: Page, status: string) => page.getByRole('group', { name: `Visit, ${status}` });

export async function propose(page: Page, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(value);
  await pledge(page).click();
  await button(page, 'Send proposal').click();
}

/** Opens a path signed in. The token is stored once, so signing out holds across a reload. */
export async function openAs(page: Page, { token }: { token: string }, path = '/') {
  await page.goto('/health');
  await page.evaluate((value) => localStorage.setItem('session-token', value), token);
  await page.goto(path);
}
