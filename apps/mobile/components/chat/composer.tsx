import { countCharacters, LIMITS, type Thread } from '@alumni/contract';
import { radius, size, space } from '@alumni/palette';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { Callout, Chip, FailureLine, IconButton, MenuSheet, Row, Text } from '@/components/ui';
import { useFieldStyles } from '@/components/ui/field';
import { useComposer } from '@/hooks/talks/use-composer';
import { useTalkClient, useTalks } from '@/hooks/talks/use-talks';
import { useUpload } from '@/hooks/talks/use-upload';
import { useProfile } from '@/hooks/use-account';
import { paletteStyles, usePalette } from '@/hooks/use-palette';
import { useOnline } from '@/lib/connection';
import { composerInputProps } from './composer-input';
import { UploadStatus } from './upload-status';

const COUNTER_FROM = LIMITS.message * 0.9;

function Shortcuts({ thread }: { thread: Thread }): ReactElement | null {
  const { role } = useProfile();
  const disabled = !useOnline();
  if (role === thread.other?.role) return null;
  return (
    <Row wrap style={{ rowGap: 0, marginVertical: -space.xs }}>
      <Chip
        icon="calendar-outline"
        label="Propose visit"
        disabled={disabled}
        onPress={() => router.push(`/threads/${thread.id}/visit`)}
      />
      {role === 'student' && (
        <Chip
          icon="document-text-outline"
          label="Entry sheet"
          spokenLabel="Entry sheet correction"
          disabled={disabled}
          onPress={() => router.push(`/threads/${thread.id}/entry-sheet`)}
        />
      )}
    </Row>
  );
}

function OtherWindowNote(): ReactElement | null {
  const client = useTalkClient();
  if (!useTalks((state) => state.socket === 'replaced')) return null;
  const action = { label: 'Use here', onPress: () => void client.resume() };
  return <Callout tone="warning" message="Your account is open in too many windows." action={action} />;
}

export function Composer({ thread }: { thread: Thread }): ReactElement {
  const styles = useStyles();
  const field = useFieldStyles();
  const { quiet } = usePalette();
  const online = useOnline();
  const composer = useComposer(thread.id);
  const { draft, refusal, edit } = composer;
  const upload = useUpload(thread.id, (attachment) => edit({ attachment, refusal: null }));
  const [attaching, setAttaching] = useState(false);
  const [focused, setFocused] = useState(false);
  const sendable = online && composer.ready && composer.hasContent && !upload.uploading;
  const length = draft.text.length > COUNTER_FROM ? countCharacters(draft.text) : 0;

  function send(): void {
    if (sendable && composer.send()) upload.dismiss();
  }

  const platform = composerInputProps(send);
  return (
    <>
      <OtherWindowNote />
      {refusal ? <FailureLine message={refusal} /> : <Shortcuts thread={thread} />}
      <UploadStatus
        upload={upload}
        attachment={draft.attachment}
        onRemove={() => edit({ attachment: null })}
      />
      {length > COUNTER_FROM && (
        <Text variant="caption" ink={length > LIMITS.message ? 'danger' : 'quiet'} style={styles.counter}>
          {length}/{LIMITS.message}
        </Text>
      )}
      <Row style={styles.line}>
        <IconButton
          icon="attach"
          label="Attach a file"
          disabled={!online || !!upload.uploading}
          onPress={() => setAttaching(true)}
        />
        <TextInput
          {...platform}
          multiline
          aria-label="Message"
          aria-invalid={!!refusal}
          placeholder="Write a message"
          placeholderTextColor={quiet}
          maxFontSizeMultiplier={2}
          value={draft.text}
          onChangeText={(text) => edit({ text, refusal: text ? draft.refusal : null })}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, focused && field.focused, !!refusal && field.invalid, platform.style]}
        />
        <IconButton variant="filled" icon="arrow-up" label="Send" disabled={!sendable} onPress={send} />
      </Row>
      <MenuSheet
        title="Attach"
        open={attaching}
        onClose={() => setAttaching(false)}
        items={[
          { icon: 'image-outline', label: 'Photo', onPress: upload.choosePhoto },
          { icon: 'document-outline', label: 'PDF or image file', onPress: upload.chooseFile },
        ]}
      />
    </>
  );
}

const useStyles = paletteStyles((colors) => ({
  line: { alignItems: 'flex-end' },
  counter: { alignSelf: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    maxHeight: 132,
    paddingHorizontal: space.card,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 16,
    lineHeight: 22,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
