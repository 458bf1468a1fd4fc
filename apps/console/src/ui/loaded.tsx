import { ApiError } from '@alumni/contract';
import { SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import type { Loading, Pages } from '../hooks/use-server';
import { Button } from './button';
import { Blank, Placeholder } from './states';

interface LoadedProps<Data> {
  from: Loading<Data>;
  children(data: Data): ReactNode;
}

/** Shows loading and failure. What has loaded stays on screen when a refresh fails, unless it is gone for good. */
export function Loaded<Data>({ from: { data, error, refetch }, children }: LoadedProps<Data>): ReactElement {
  if (error instanceof ApiError && (error.code === 'not_found' || error.code === 'invalid_input')) {
    return (
      <Blank icon={SearchX} title="Not found">
        {error.message}
      </Blank>
    );
  }
  return (
    <>
      {error && (
        <div className="banner" data-tone="danger" role="alert">
          <p>{error.message}</p>
          <Button onClick={() => void refetch()}>Try again</Button>
        </div>
      )}
      {data === undefined ? !error && <Placeholder /> : children(data)}
    </>
  );
}

interface PagedProps<Item> {
  from: Pages<Item>;
  empty: ReactNode;
  children(items: Item[]): ReactNode;
}

export function Paged<Item>({ from, empty, children }: PagedProps<Item>): ReactElement {
  return (
    <>
      <Loaded from={from}>{(items) => (items.length > 0 ? children(items) : empty)}</Loaded>
      {from.loadMore && (
        <Button look="plain" onClick={from.loadMore}>
          Show more
        </Button>
      )}
    </>
  );
}
