/** Most desktop browsers have no share sheet, so there the text goes to the clipboard. */
export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((failure: Error) => {
    const dismissed = failure.name === 'AbortError';
    if (!dismissed) throw failure;
  });
  return 'offered';
}
