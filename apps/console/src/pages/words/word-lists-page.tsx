import { type ListEntry, WORD_LISTS, type WordList } from '@alumni/text-check';
import { BookA, Pencil, Plus, Trash2 } from 'lucide-react';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useAddressChoice, useAddressText } from '../../hooks/use-address';
import { usePages } from '../../hooks/use-server';
import { notify } from '../../lib/notice';
import { call, refreshAll } from '../../lib/server';
import { ruleName, ruleTone } from '../../lib/wording';
import { ConfirmButton, DialogButton } from '../../ui/dialog';
import { Badge, Card, Columns, Page, Segments } from '../../ui/layout';
import { Paged } from '../../ui/loaded';
import { Option } from '../../ui/option';
import { Blank } from '../../ui/states';
import { TestBox } from './test-box';
import { LIST_EFFECTS, LIST_NAMES, WordForm } from './word-form';

function WordRow({ entry }: { entry: ListEntry }): ReactElement {
  const { text, list, rule, except = [] } = entry;
  async function remove(): Promise<void> {
    await call('removeWord', { body: { text } });
    notify(`Removed “${text}”.`);
    await refreshAll();
  }
  return (
    <li>
      <div>
        <strong>{text}</strong>
        {except.length > 0 && <p className="caption clipped">Except in: {except.join(', ')}</p>}
      </div>
      {rule && <Badge tone={ruleTone(rule)}>{ruleName(rule)}</Badge>}
      <DialogButton
        look="plain"
        aria-label={`Edit ${text}`}
        title="Edit the word"
        dialog={(close) => <WordForm list={list} edited={entry} onSaved={close} />}
      >
        <Pencil size={18} />
      </DialogButton>
      <ConfirmButton
        look="plain"
        aria-label={`Remove ${text}`}
        question={`Remove “${text}”?`}
        consequence={`It leaves the ${LIST_NAMES[list].toLowerCase()} at once, on every phone.`}
        answer="Remove"
        send={remove}
      >
        <Trash2 size={18} />
      </ConfirmButton>
    </li>
  );
}

function Filter({ text, onChange }: { text: string; onChange(text: string): void }): ReactElement {
  const box = useRef<HTMLInputElement>(null);
  // Follows the address after Back, but never rewrites the box while it is typed in, which upsets Japanese input.
  useEffect(() => {
    if (box.current && box.current !== document.activeElement) box.current.value = text;
  }, [text]);
  return (
    <label className="field">
      Filter the lists
      <input ref={box} type="search" autoComplete="off" onChange={({ target }) => onChange(target.value)} />
    </label>
  );
}

export function WordListsPage(): ReactElement {
  const [list, showList] = useAddressChoice('list', WORD_LISTS);
  const [text, filter] = useAddressText('text', { replace: true });
  // The built-in lists are full of slurs, which nobody should have to read just to add a word.
  const [builtIn, showBuiltIn] = useState(false);
  const words = usePages('listWords', { query: { list, text, builtIn: builtIn || text !== '' } });
  const counts = words.firstPage?.counts;
  const names = Object.fromEntries(
    WORD_LISTS.map((name) => [
      name,
      `${LIST_NAMES[name]}${counts ? ` (${counts[name].toLocaleString('en')})` : ''}`,
    ]),
  ) as Record<WordList, string>;

  const add = (
    <DialogButton
      look="filled"
      title="Add words"
      dialog={(close) => (
        <WordForm
          list={list}
          onSaved={(saved) => {
            close();
            showList(saved);
          }}
        />
      )}
    >
      <Plus size={18} />
      Add words
    </DialogButton>
  );

  return (
    <Page title="Word lists" about="Changes apply at once, on the server and on every phone." action={add}>
      <Columns side={<TestBox />}>
        <Card>
          <Segments label="Lists" names={names} chosen={list} choose={showList} />
          <p className="quiet">{LIST_EFFECTS[list]}</p>
          <Filter text={text} onChange={filter} />
          {!text && (
            <Option
              type="checkbox"
              label="Show the built-in words, which are offensive"
              checked={builtIn}
              onChange={() => showBuiltIn(!builtIn)}
            />
          )}
          <Paged
            from={words}
            empty={
              <Blank
                icon={BookA}
                title={text ? 'Nothing on this list matches' : 'No moderator has added to this list'}
              >
                {text
                  ? 'Try another list, or a shorter filter.'
                  : 'Add words, or use the filter to find a built-in one.'}
              </Blank>
            }
          >
            {(entries) => (
              <ul className="rows dense" aria-label={LIST_NAMES[list]}>
                {entries.map((entry) => (
                  <WordRow key={entry.text} entry={entry} />
                ))}
              </ul>
            )}
          </Paged>
        </Card>
      </Columns>
    </Page>
  );
}
