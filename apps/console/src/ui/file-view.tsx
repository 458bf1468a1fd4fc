import { FileText } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Loading } from '../hooks/use-server';
import { Loaded } from './loaded';

interface FileViewProps {
  url: Loading<string>;
  name: string;
  mediaType: string;
}

/** An image, or a link to a PDF. Either opens at full size in a new tab. */
export function FileView({ url, name, mediaType }: FileViewProps): ReactElement {
  return (
    <Loaded from={url}>
      {(href) => (
        <a className="file" href={href} target="_blank" rel="noreferrer">
          {mediaType === 'application/pdf' ? (
            <>
              <FileText size={32} />
              Open the PDF
            </>
          ) : (
            <img src={href} alt={name} />
          )}
        </a>
      )}
    </Loaded>
  );
}
