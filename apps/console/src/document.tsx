import type { Submission } from '@alumni/contract/console';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { Failure } from './form';
import { call } from './server';

const NAMES = { identity: 'Identity document', affiliation: 'Affiliation document' };

export function Document({ id, kind, mediaType }: Submission['documents'][number]): ReactElement {
  const { data: url, error } = useQuery({
    queryKey: ['document', id],
    queryFn: async () =>
      URL.createObjectURL(new Blob([await call('getDocument', { params: { id } })], { type: mediaType })),
    staleTime: Infinity,
    gcTime: 0,
  });
  useEffect(() => () => (url ? URL.revokeObjectURL(url) : undefined), [url]);

  return (
    <figure>
      <figcaption>{NAMES[kind]}</figcaption>
      <Failure error={error} />
      {url && (
        <a href={url} target="_blank" rel="noreferrer">
          {mediaType === 'application/pdf' ? 'Open the PDF' : <img src={url} alt={NAMES[kind]} />}
        </a>
      )}
    </figure>
  );
}
