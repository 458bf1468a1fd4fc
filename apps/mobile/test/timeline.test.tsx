import { act, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { refresh } from '@/lib/query-cache';
import { fill, openApp, press, see, seeNo, seePath } from './support/app';
import { watchCalls } from './support/network';
import { type Actor, failOnce, pendingWorker, unique, world } from './support/world';

async function askedBy(author: Actor) {
  return author.call('createPost', { body: { text: unique('Any tips on ') } });
}

it('refuses a banned question at once and keeps it, then retries a failed one', async () => {
  const student = await world.student();
  await openApp('/timeline', student);
  await press('Ask a question');
  const calls = watchCalls();
  await fill({ 'Your question': 'Call me on 090-1234-5678' });
  await press('Post');
  await see(/Personal information is against/);
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Call me on 090-1234-5678');
  expect(calls.filter(({ method, path }) => method === 'POST' && path === '/api/posts')).toEqual([]);

  const text = unique('Any tips on ');
  await failOnce(student, 'createPost');
  await fill({ 'Your question': text });
  await press('Post');
  await press('Retry');
  await see('Question posted.');
  await see(text);
});

it('has a share action only once it is permitted, which waits for a tap and leaves the name out', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const student = await world.student();
  const post = await askedBy(student);
  await openApp(`/posts/${post.id}`, student);
  await see(post.text);
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();

  await student.call('updateSettings', { body: { snsSharePermitted: true } });
  await act(() => refresh('getAccount'));
  await screen.findByRole('button', { name: 'Share' });
  expect(share).not.toHaveBeenCalled();
  await press('Share');
  expect(share.mock.calls).toEqual([[{ message: `${post.text}\n${world.url}/posts/${post.id}` }]]);
});

it('explains a boost to someone without the points', async () => {
  const student = await world.student();
  await openApp(`/posts/${(await askedBy(student)).id}`, student);
  await press('Boost');
  await see(/3 points keep your question at the top for 24 hours. You have 0/);
  await press('See Premium');
  await seePath('/premium');
});

it('lets a worker who is not approved read, but not comment', async () => {
  const post = await askedBy(await world.student());
  await openApp(`/posts/${post.id}`, await pendingWorker());
  await see(post.text);
  await see('You can browse, but not message yet.');
  await seeNo('Your comment');
});
