import { mayParticipate } from '@alumni/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ComposerOpener, PostComposer } from '@/components/timeline/post-composer';
import { PostRow } from '@/components/timeline/post-row';
import { useWritingMenu } from '@/components/timeline/writing-menu';
import { PagedList, Screen, TabHeader } from '@/components/ui';
import { VerificationReminder } from '@/components/verification/verification-reminder';
import { useBoost } from '@/hooks/timeline/use-boost';
import { useProfile } from '@/hooks/use-account';
import { usePagedRoute } from '@/hooks/use-route-query';

export default function TimelineTab(): ReactElement {
  const mayPost = mayParticipate(useProfile());
  const feed = usePagedRoute('listPosts', {});
  const menu = useWritingMenu();
  const boost = useBoost();
  const [asking, setAsking] = useState(false);
  const header = (
    <>
      <TabHeader title="Timeline" subtitle="Questions from students and working people" />
      {mayPost && <ComposerOpener onPress={() => setAsking(true)} />}
    </>
  );
  return (
    <Screen header={header}>
      <PagedList
        list={feed}
        header={mayPost ? undefined : <VerificationReminder />}
        renderItem={(post) => (
          <PostRow
            post={post}
            boost={boost}
            onMenu={menu.open}
            onOpen={() => router.push(`/posts/${post.id}`)}
          />
        )}
        empty={{ icon: 'newspaper-outline', title: 'Be the first to ask a question.' }}
      />
      {menu.sheet}
      {asking && <PostComposer onClose={() => setAsking(false)} />}
    </Screen>
  );
}
