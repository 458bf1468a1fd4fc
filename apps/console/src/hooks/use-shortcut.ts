import { useHotkeys } from 'react-hotkeys-hook';

export function isTextBox(target: EventTarget | null): target is HTMLElement {
  return (
    target instanceof HTMLElement &&
    target.matches('textarea, select, input:not([type=checkbox], [type=radio])')
  );
}

/**
 * `keys` is written as for `aria-keyshortcuts`, such as "Shift+A". It does nothing behind a dialog or when held
 * down, and only a shortcut with Control works while typing.
 */
export function useShortcut(keys: string | undefined, act: () => void): void {
  const worksWhileTyping = keys?.startsWith('Control+');
  useHotkeys(keys?.replace('Control', 'ctrl') ?? [], act, {
    enableOnFormTags: true,
    preventDefault: true,
    ignoreEventWhen: ({ repeat, isComposing, target }) =>
      repeat ||
      isComposing ||
      (isTextBox(target) && !worksWhileTyping) ||
      document.querySelector('dialog[open]') !== null,
  });
}
