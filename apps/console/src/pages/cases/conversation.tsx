import type { Attachment, Message } from '@alumni/contract';
import type { CaseDetail } from '@alumni/contract/console';
import { Paperclip } from 'lucide-react';
import type { ReactElement } from 'react';
import { useFileUrl } from '../../hooks/use-server';
import { formatClock, formatTime } from '../../lib/time';
import { DialogButton } from '../../ui/dialog';
import { FileView } from '../../ui/file-view';
import { Card } from '../../ui/layout';

interface AttachedFileProps {
  params: { id: string; messageId: string };
  attachment: Attachment;
}

function AttachedFile({ params, attachment: { name, mediaType } }: AttachedFileProps): ReactElement {
  return (
    <FileView url={useFileUrl('getCaseFile', { params }, mediaType)} name={name} mediaType={mediaType} />
  );
}

function contentOf({ removed, withdrawn, visit, kind, text }: Message): string {
  if (removed) return 'Removed';
  if (withdrawn) return 'Withdrawn user';
  if (visit) return `Visit at ${visit.placeName}, ${formatTime(visit.start)} to ${formatClock(visit.end)}`;
  return text || (kind === 'entry_sheet' ? 'Entry sheet to correct' : '');
}

function Line({ message, detail }: { message: Message; detail: CaseDetail }): ReactElement {
  const { id, kind, senderId, sentAt, attachment, removed, withdrawn } = message;
  if (kind === 'notice' && !removed) return <li className="notice caption">{message.text}</li>;
  const isAuthors = senderId === detail.authorId;
  const isTarget = id === detail.targetId;
  return (
    <li className={isAuthors ? 'authors' : undefined} aria-current={isTarget || undefined}>
      <p className="caption">
        {isTarget && <strong>This case · </strong>}
        {isAuthors ? 'Author' : 'Other person'} · {formatTime(sentAt)}
      </p>
      <div className="bubble" data-tone={isTarget ? 'warning' : isAuthors ? 'accent' : undefined}>
        <p className="typed">{removed || withdrawn ? <em>{contentOf(message)}</em> : contentOf(message)}</p>
        {attachment && (
          <DialogButton
            wide
            title={attachment.name}
            dialog={() => <AttachedFile params={{ id: detail.id, messageId: id }} attachment={attachment} />}
          >
            <Paperclip size={16} />
            {attachment.name}
          </DialogButton>
        )}
      </div>
    </li>
  );
}

export function Conversation({ detail }: { detail: CaseDetail }): ReactElement {
  return (
    <Card title="Messages around it">
      <ol className="conversation">
        {detail.around.map((message) => (
          <Line key={message.id} message={message} detail={detail} />
        ))}
      </ol>
    </Card>
  );
}
