import { openApp, press, see, seeNo, seePath } from './support/app';
import { world } from './support/world';

it('subscribes after a lost answer with one grant, then cancels', async () => {
  const student = await world.student();
  await world.setFault({ route: 'subscribe', userId: student.id, fail: 'after' });
  await openApp('/my-page', student);
  await see(/Nothing is charged/);
  await press('Subscribe');
  await press('Retry');
  await see('Premium is on, and renews monthly.');
  await see('60 points');
  await seeNo('Demo: renew now');

  await press('Cancel subscription');
  await press('Stop renewing');
  await see(/^Ends on/);
  await press(/^Points/);
  await see('+60');
});

it('asks before spending a point on a sixth request', async () => {
  const [student, last, ...workers] = await Promise.all([
    world.student(),
    ...Array.from({ length: 6 }, () => world.worker()),
  ]);
  await student.call('subscribe');
  for (const { id } of workers) await student.call('sendRequest', { body: { toId: id, presetId: 1 } });
  await openApp(`/people/${last.id}/request`, student);
  await press('May I ask about your daily work?', 'radio');
  await press('Send request');
  await see('Send this one for 1 point? You have 60.');
  await press('Use 1 point');
  await seePath(`/people/${last.id}`);
  expect((await student.call('getAccount')).points).toBe(59);
});
