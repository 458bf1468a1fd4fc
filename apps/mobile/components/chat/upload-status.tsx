import type { Attachment } from '@alumni/contract';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { FailureLine, IconButton, Row, Text } from '@/components/ui';
import type { Upload } from '@/hooks/talks/use-upload';
import { usePalette } from '@/hooks/use-palette';
import { FileTile } from './attachment-view';

interface Props {
  upload: Upload;
  attachment: Attachment | null;
  onRemove: () => void;
}

/** The file that is about to be sent: on its way up, failed, or ready. */
export function UploadStatus({ upload, attachment, onRemove }: Props): ReactElement {
  const { accent } = usePalette();
  if (upload.uploading) {
    return (
      <Row aria-live="polite">
        <ActivityIndicator aria-hidden color={accent} />
        <Text variant="small" numberOfLines={1} style={styles.name}>
          Uploading {upload.uploading}
        </Text>
      </Row>
    );
  }
  const remove = <IconButton variant="plain" icon="close" label="Remove attachment" onPress={onRemove} />;
  return (
    <>
      <FailureLine message={upload.error?.message} onRetry={upload.retry} />
      {attachment && <FileTile attachment={attachment} trailing={remove} />}
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
