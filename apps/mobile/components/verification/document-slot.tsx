import { ApiError } from '@alumni/contract';
import { radius } from '@alumni/palette';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button, Callout, Card, Column, Emblem, FieldNote, Row, Text, type IconName } from '@/components/ui';
import { paletteStyles } from '@/hooks/use-palette';
import { mayUseCamera } from '@/services/camera';
import { discardFile } from '@/services/local-file';
import { compressImage, pickFile, pickPhoto, type PickedFile } from '@/services/pickers';
import { DocumentCamera } from './document-camera';

interface Props {
  title: string;
  examples: string;
  icon: IconName;
  value: PickedFile | undefined;
  onChange: (file: PickedFile) => void;
  error: string | undefined;
}

export function DocumentSlot({ title, examples, icon, value, onChange, error }: Props): ReactElement {
  const styles = useStyles();
  const [access, setAccess] = useState<'idle' | 'camera' | 'denied'>('idle');
  const [working, setWorking] = useState(false);
  const [problem, setProblem] = useState<string>();
  const subject = title.toLowerCase();

  // No photo of a document stays on the phone once it is replaced, sent or abandoned.
  const uri = value?.uri;
  useEffect(() => (uri ? () => discardFile(uri) : undefined), [uri]);

  async function take(source: () => Promise<PickedFile | null>): Promise<void> {
    setProblem(undefined);
    setWorking(true);
    try {
      const file = await source();
      if (!file) return;
      onChange(file);
      setAccess('idle');
    } catch (failure) {
      if (failure instanceof ApiError) setProblem(failure.message);
      else setAccess('denied');
    } finally {
      setWorking(false);
    }
  }

  return (
    <Card>
      <Row gap="md">
        <Emblem icon={value ? 'checkmark' : icon} tone={value ? 'success' : 'neutral'} size={44} />
        <Column gap="xs" grow>
          <Text variant="name">{title}</Text>
          <Text variant="small" ink="quiet">
            {examples}
          </Text>
        </Column>
      </Row>
      {value && (
        <Image
          accessible
          accessibilityLabel={`Your ${subject}`}
          source={{ uri: value.uri }}
          cachePolicy="none"
          contentFit="contain"
          style={styles.preview}
        />
      )}
      {access === 'denied' && (
        <>
          <Callout
            tone="warning"
            icon="camera-outline"
            title="No access to the camera or photos"
            message="A moderator needs a picture of this document to confirm who you are, which keeps students safe. Allow access in your settings, or choose a file instead."
            action={
              Platform.OS === 'web'
                ? undefined
                : { label: 'Open settings', onPress: () => void Linking.openSettings() }
            }
          />
          <Button
            icon="folder-open-outline"
            label="Choose a file"
            spokenLabel={`Choose a file: ${subject}`}
            disabled={working}
            onPress={() => take(() => pickFile({ pdf: false }))}
          />
        </>
      )}
      <Row>
        <Button
          compact
          grow
          variant="tinted"
          icon="camera-outline"
          label={value ? 'Retake' : 'Take photo'}
          spokenLabel={`${value ? 'Retake' : 'Take photo'}: ${subject}`}
          disabled={working}
          onPress={async () => setAccess((await mayUseCamera()) ? 'camera' : 'denied')}
        />
        <Button
          compact
          grow
          variant="outlined"
          label="Choose photo"
          spokenLabel={`Choose photo: ${subject}`}
          busy={working}
          onPress={() => take(pickPhoto)}
        />
      </Row>
      <FieldNote error={problem ?? error} />
      {access === 'camera' && (
        <DocumentCamera
          title={title}
          onClose={() => setAccess('idle')}
          onFailure={() => setAccess('denied')}
          onPhoto={(photo) => {
            setAccess('idle');
            void take(() => compressImage({ uri: photo, name: 'document', type: 'image/jpeg' }));
          }}
        />
      )}
    </Card>
  );
}

const useStyles = paletteStyles((colors) => ({
  preview: { height: 180, borderRadius: radius.control, backgroundColor: colors.tones.neutral.fill },
}));
