import type { Attachment } from '@alumni/contract';
import { radius, size, space } from '@alumni/palette';
import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button, Emblem, Icon, Sheet, Text, Touch } from '@/components/ui';
import { useAttachmentDownload, usePrivateImage } from '@/hooks/talks/use-private-file';
import { paletteStyles, usePalette } from '@/hooks/use-palette';

const THUMBNAIL_WIDTH = 220;

const isImage = ({ mediaType }: Attachment): boolean => mediaType.startsWith('image/');

function describe(attachment: Attachment): string {
  const kilobytes = Math.ceil(attachment.bytes / 1024);
  const amount = kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
  return `${isImage(attachment) ? 'Image' : 'PDF'} · ${amount}`;
}

/** A file's name and size. A tap opens or saves it. */
export function FileTile({
  attachment,
  trailing,
}: {
  attachment: Attachment;
  trailing?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { accent } = usePalette();
  const download = useAttachmentDownload(attachment);
  return (
    <View style={styles.tile}>
      <Touch
        accessibilityHint="Opens or saves the file"
        disabled={download.busy}
        onPress={download.start}
        style={styles.file}
      >
        <Emblem icon={isImage(attachment) ? 'image' : 'document-text'} tone="info" size={38} />
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {attachment.name}
          </Text>
          <Text variant="caption" ink="quiet">
            {describe(attachment)}
          </Text>
        </View>
        {download.busy ? (
          <ActivityIndicator aria-hidden color={accent} />
        ) : (
          !trailing && <Icon name="download-outline" />
        )}
      </Touch>
      {trailing}
    </View>
  );
}

function Picture({ attachment }: { attachment: Attachment }): ReactElement {
  const styles = useStyles();
  const { quiet } = usePalette();
  const { uri, failed } = usePrivateImage(attachment);
  const download = useAttachmentDownload(attachment);
  const [enlarged, setEnlarged] = useState(false);
  if (failed) return <FileTile attachment={attachment} />;
  const aspectRatio = (attachment.width ?? 1) / (attachment.height ?? 1);
  // Its room is taken before it loads, so that the thread does not jump.
  const height = THUMBNAIL_WIDTH / Math.min(2, Math.max(0.8, aspectRatio));
  const image = { source: uri, cachePolicy: 'none', accessibilityLabel: attachment.name } as const;
  return (
    <>
      <Touch
        aria-label={`View ${attachment.name}`}
        onPress={() => setEnlarged(true)}
        style={[styles.thumbnail, { height }]}
      >
        {uri ? <Image {...image} style={styles.fill} /> : <ActivityIndicator aria-hidden color={quiet} />}
      </Touch>
      {enlarged && (
        <Sheet
          title="Image"
          onClose={() => setEnlarged(false)}
          footer={
            <Button
              icon="download-outline"
              label="Save or share"
              busy={download.busy}
              onPress={download.start}
            />
          }
        >
          <Image
            {...image}
            contentFit="contain"
            style={{ width: '100%', aspectRatio: Math.max(0.2, aspectRatio) }}
          />
        </Sheet>
      )}
    </>
  );
}

export function AttachmentView({ attachment }: { attachment: Attachment }): ReactElement {
  return isImage(attachment) ? (
    <Picture key={attachment.url} attachment={attachment} />
  ) : (
    <FileTile attachment={attachment} />
  );
}

const useStyles = paletteStyles((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
  file: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    maxWidth: '100%',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  fill: { flex: 1 },
}));
