import { LIMITS, postInput } from '@alumni/contract';
import { radius, size, space } from '@alumni/palette';
import type { ReactElement } from 'react';
import { FormField, FormSubmit, FormText } from '@/components/form';
import { Checkbox, Icon, Sheet, Text, Touch } from '@/components/ui';
import { useProfile } from '@/hooks/use-account';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { paletteStyles } from '@/hooks/use-palette';
import { useRouteWrite } from '@/hooks/use-route-write';
import { showToast } from '@/lib/prompts';

export function ComposerOpener({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touch aria-label="Ask a question" onPress={onPress} style={styles.opener}>
      <Icon name="create-outline" ink="accent" />
      <Text ink="quiet">Ask a question</Text>
    </Touch>
  );
}

export function PostComposer({ onClose }: { onClose: () => void }): ReactElement {
  const { initials } = useProfile();
  const write = useRouteWrite('createPost', { refresh: ['listPosts'] });
  const form = useCheckedForm({
    schema: postInput,
    defaults: { text: '', showInitials: false },
    send: (body) => write.send({ body }),
    onDone: () => {
      onClose();
      showToast('Question posted.');
    },
  });
  return (
    <Sheet
      title="Ask a question"
      onClose={() => form.leave(onClose)}
      footer={<FormSubmit form={form} label="Post" />}
    >
      <FormText
        form={form}
        name="text"
        label="Your question"
        hint="Every member can read it. Leave out names and contact details."
        multiline
        autoFocus
        limit={LIMITS.post}
      />
      <FormField form={form} name="showInitials">
        {(field) => (
          <Checkbox
            {...field}
            label={`Post under my initials (${initials})`}
            hint="Neither it nor your comments on it will lead to your profile. Moderators can still tell who wrote it."
          />
        )}
      </FormField>
    </Sheet>
  );
}

const useStyles = paletteStyles((colors) => ({
  opener: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.gutter,
    marginVertical: space.sm,
    paddingHorizontal: space.card,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
