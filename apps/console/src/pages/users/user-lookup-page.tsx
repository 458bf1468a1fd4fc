import { Search, SearchX } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useAddressText } from '../../hooks/use-address';
import { usePages } from '../../hooks/use-server';
import { NO_PROFILE } from '../../lib/wording';
import { Button } from '../../ui/button';
import { Avatar, Badge, Card, Page } from '../../ui/layout';
import { Paged } from '../../ui/loaded';
import { Blank } from '../../ui/states';

function Matches({ text }: { text: string }): ReactElement {
  return (
    <Paged
      from={usePages('findUsers', { query: { text } })}
      empty={
        <Blank icon={SearchX} title="Nobody matches">
          Try a shorter part of the name or e-mail.
        </Blank>
      }
    >
      {(users) => (
        <ul className="rows" aria-label="Matching users">
          {users.map(({ id, name, email, affiliation, suspended }) => (
            <li key={id}>
              <Avatar name={name ?? email} />
              <Link to={`/users/${id}`}>
                <strong>{name ?? NO_PROFILE}</strong>
                <p className="caption">{[email, affiliation].filter(Boolean).join(' · ')}</p>
              </Link>
              {suspended && <Badge tone="danger">Suspended</Badge>}
            </li>
          ))}
        </ul>
      )}
    </Paged>
  );
}

export function UserLookupPage(): ReactElement {
  const [text, lookUp] = useAddressText('text');
  return (
    <Page title="Users" about="Find anyone to see their record, or to card, suspend or delete them.">
      <form
        key={text}
        className="search"
        role="search"
        action={(typed) => lookUp(String(typed.get('text')).trim())}
      >
        <label className="field">
          Name or e-mail
          <input name="text" type="search" defaultValue={text} autoComplete="off" autoFocus />
        </label>
        <Button type="submit" look="filled">
          Find
        </Button>
      </form>
      <Card>
        {text ? (
          <Matches key={text} text={text} />
        ) : (
          <Blank icon={Search} title="Look someone up">
            Any part will do. Letter case, width and hiragana or katakana make no difference.
          </Blank>
        )}
      </Card>
    </Page>
  );
}
