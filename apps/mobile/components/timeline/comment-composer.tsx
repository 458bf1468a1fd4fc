import { commentInput, isBlank, LIMITS, type Post } from '@alumni/contract';
import { size } from '@alumni/palette';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { composerInputProps } from '@/components/chat/composer-input';
import { FormFailure, FormField } from '@/components/form';
import { Column, FieldNote, IconButton, Row, TextField } from '@/components/ui';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useRouteWrite } from '@/hooks/use-route-write';
import { showToast } from '@/lib/prompts';
import { TIMELINE_ROUTES } from '@/lib/stale-routes';

export function CommentComposer({ post }: { post: Post }): ReactElement {
  const write = useRouteWrite('createComment', { refresh: TIMELINE_ROUTES });
  const form = useCheckedForm({
    schema: commentInput,
    defaults: { text: '' },
    send: (body) => write.send({ params: { id: post.id }, body }),
    onDone: () => showToast('Comment posted.'),
    clearOnDone: true,
  });
  const { submit } = form;
  const platform = composerInputProps(submit);
  return (
    <FormField form={form} name="text">
      {({ value, onChange, error }, focusRef) => (
        <>
          <FormFailure form={form} />
          <Row style={styles.line}>
            <Column grow>
              <TextField
                {...platform}
                ref={focusRef}
                label={post.mine && post.showInitials ? `Your comment, as ${post.initials}` : 'Your comment'}
                value={value}
                onChange={onChange}
                aria-invalid={!!error}
                // Words typed during the send would be cleared with it.
                readOnly={write.busy}
                multiline
                limit={LIMITS.comment}
                style={[styles.input, platform.style]}
              />
            </Column>
            <IconButton
              variant="filled"
              icon="arrow-up"
              label="Send comment"
              disabled={write.disabled || isBlank(value)}
              onPress={submit}
            />
          </Row>
          <FieldNote error={error} />
        </>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  input: { minHeight: size.touch, maxHeight: 132 },
});
