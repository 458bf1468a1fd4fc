import { mayParticipate } from '@alumni/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CommentComposer } from '@/components/timeline/comment-composer';
import { commentsLabel, PostRow } from '@/components/timeline/post-row';
import { WritingFrame, WritingText } from '@/components/timeline/writing-frame';
import { useWritingMenu } from '@/components/timeline/writing-menu';
import { BackHeader, Badge, NotLoaded, PagedList, Row, Screen, Text } from '@/components/ui';
import { VerificationReminder } from '@/components/verification/verification-reminder';
import { useBoost } from '@/hooks/timeline/use-boost';
import { useProfile } from '@/hooks/use-account';
import { orListed, usePagedRoute, useRouteQuery } from '@/hooks/use-route-query';
import { goBack } from '@/utils/go-back';

export default function PostPage(): ReactElement {
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const mayComment = mayParticipate(useProfile());
  const query = orListed(useRouteQuery('getPost', { params }), 'listPosts', params.id);
  const comments = usePagedRoute('listComments', { params });
  const menu = useWritingMenu(() => goBack('/timeline'));
  const boost = useBoost();
  const post = query.data;
  const header = <BackHeader title="Question" fallback="/timeline" />;

  if (!post) {
    return (
      <Screen header={header}>
        <NotLoaded query={query} />
      </Screen>
    );
  }
  const composer = mayComment ? <CommentComposer post={post} /> : <VerificationReminder />;
  return (
    <Screen avoidKeyboard header={header} footer={post.removed ? undefined : composer}>
      <PagedList
        list={comments}
        header={
          <>
            <PostRow post={post} boost={boost} onMenu={menu.open} />
            {post.commentCount > 0 && <Text variant="section">{commentsLabel(post)}</Text>}
          </>
        }
        renderItem={(comment) => (
          <WritingFrame writing={comment} onMenu={menu.open}>
            {comment.byAsker && (
              <Row>
                <Badge label="Asked this" tone="info" />
              </Row>
            )}
            <WritingText writing={comment} />
          </WritingFrame>
        )}
        empty={{
          icon: 'chatbubbles-outline',
          tone: 'neutral',
          title: 'No comments yet',
          message: post.removed || post.mine || !mayComment ? undefined : 'Write the first answer below.',
        }}
      />
      {menu.sheet}
    </Screen>
  );
}
