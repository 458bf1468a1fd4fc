import { MOST_COMMENTS_COUNTED, type Post } from '@alumni/contract';
import { size } from '@alumni/palette';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, Row, Touch } from '@/components/ui';
import { SERVER_URL } from '@/constants/server';
import type { Boost } from '@/hooks/timeline/use-boost';
import { useAccount } from '@/hooks/use-account';
import { showToast } from '@/lib/prompts';
import { shareText } from '@/services/share';
import { WritingFrame, WritingText } from './writing-frame';
import type { OpenMenu } from './writing-menu';

interface Props {
  post: Post;
  boost: Boost;
  onMenu: OpenMenu;
  /** Left out on the post's own page. */
  onOpen?: () => void;
}

export function commentsLabel({ commentCount }: Post): string {
  if (commentCount >= MOST_COMMENTS_COUNTED) return `${MOST_COMMENTS_COUNTED - 1}+ comments`;
  return commentCount === 1 ? '1 comment' : `${commentCount} comments`;
}

/** The author's name stays inside the service. */
async function share({ id, text }: Post): Promise<void> {
  try {
    const outcome = await shareText(`${text}\n${SERVER_URL}/posts/${id}`);
    if (outcome === 'copied') showToast('Copied, with its link. Paste it where you like.');
  } catch {
    showToast('This could not be shared from here.', { tone: 'danger' });
  }
}

const ACTION = { compact: true, variant: 'plain', style: { paddingHorizontal: 0 } } as const;

export function PostRow({ post, boost, onMenu, onOpen }: Props): ReactElement {
  const { snsSharePermitted } = useAccount();
  const text = <WritingText writing={post} />;
  return (
    <WritingFrame writing={post} onMenu={onMenu}>
      {onOpen ? (
        <Touch role="link" onPress={onOpen} style={styles.text}>
          {text}
        </Touch>
      ) : (
        text
      )}
      <Row wrap gap="lg" style={{ rowGap: 0 }}>
        {onOpen && (
          <Button
            {...ACTION}
            icon="chatbubble-outline"
            label={post.commentCount === 0 && !post.removed ? 'Comment' : commentsLabel(post)}
            onPress={onOpen}
          />
        )}
        {snsSharePermitted && !post.removed && (
          <Button {...ACTION} icon="share-outline" label="Share" onPress={() => share(post)} />
        )}
        {post.mine && !post.removed && !post.boostedUntil && (
          <Button
            {...ACTION}
            icon="rocket-outline"
            label="Boost"
            disabled={boost.disabled}
            onPress={() => boost.start(post)}
          />
        )}
        {post.boostedUntil && (
          <Row>
            <Badge label="Boosted" tone="info" icon="rocket" />
          </Row>
        )}
      </Row>
    </WritingFrame>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: size.touch, justifyContent: 'center' },
});
