import { readdirSync } from 'node:fs';
import { type Actor, World } from '../apps/server/test/world';
import { crowdedScene } from './support/crowded-scene';
import { expectFinished } from './support/finish';
import { expect, expectAccessible, test as base } from './support/fixtures';
import { button } from './support/steps';

type Scene = Awaited<ReturnType<typeof crowdedScene>>;
type Visit = (scene: Scene) => [who: Actor | null, path: string];

/** Who opens each of the app's routes, and at what address. After a space comes the name of a variant. */
const SCREENS: Record<string, Visit> = {
  'sign-in': () => [null, '/sign-in'],
  register: () => [null, '/register'],
  'reset-password': () => [null, '/reset-password'],
  'reset-password link': () => [null, '/reset-password?code=old'],
  rules: () => [null, '/rules'],
  'rules privacy': () => [null, '/rules?view=privacy'],
  'profile-setup': (s) => [s.newcomer, '/profile-setup'],
  suspended: (s) => [s.suspended, '/suspended'],
  '+not-found': (s) => [s.student, '/nowhere'],
  index: (s) => [s.student, '/'],
  'index unapproved': (s) => [s.applicant, '/'],
  timeline: (s) => [s.student, '/timeline'],
  talks: (s) => [s.student, '/talks'],
  'talks visits': (s) => [s.student, '/talks?view=visits'],
  offers: (s) => [s.student, '/offers'],
  'offers recruiter': (s) => [s.worker, '/offers'],
  'offers internships': (s) => [s.student, '/offers?view=internships'],
  'offers postings': (s) => [s.worker, '/offers?view=postings'],
  'new-offer': (s) => [s.stranger, '/new-offer'],
  'new-posting': (s) => [s.worker, '/new-posting'],
  'people/[id]/offer': (s) => [s.stranger, `/people/${s.student.id}/offer`],
  premium: (s) => [s.peer, '/premium'],
  points: (s) => [s.student, '/points'],
  'my-page': (s) => [s.student, '/my-page'],
  'my-page worker': (s) => [s.stranger, '/my-page'],
  'edit-profile': (s) => [s.worker, '/edit-profile'],
  verification: (s) => [s.applicant, '/verification'],
  'verification approved': (s) => [s.worker, '/verification'],
  blocked: (s) => [s.student, '/blocked'],
  cards: (s) => [s.student, '/cards'],
  password: (s) => [s.student, '/password'],
  'delete-account': (s) => [s.student, '/delete-account'],
  'people/[id]/index': (s) => [s.student, `/people/${s.worker.id}`],
  'people/[id]/index student': (s) => [s.stranger, `/people/${s.student.id}`],
  'people/[id]/request': (s) => [s.student, `/people/${s.stranger.id}/request`],
  'posts/[id]': (s) => [s.student, `/posts/${s.post.id}`],
  'threads/[id]/index': (s) => [s.student, `/threads/${s.threadId}`],
  'threads/[id]/visit': (s) => [s.student, `/threads/${s.threadId}/visit`],
  'threads/[id]/entry-sheet': (s) => [s.student, `/threads/${s.threadId}/entry-sheet`],
  'threads/[id]/correction': (s) => [s.worker, `/threads/${s.threadId}/correction?sheet=${s.sheetId}`],
  'visits/[id]/counter': (s) => [s.student, `/visits/${s.proposal.id}/counter`],
  'visits/[id]/review': (s) => [s.student, `/visits/${s.pastVisit.id}/review`],
  'visits/[id]/conduct': (s) => [s.student, `/visits/${s.pastVisit.id}/conduct`],
};

const LOOKS = [
  { colorScheme: 'light', width: 360, height: 640 },
  { colorScheme: 'dark', width: 412, height: 915 },
] as const;

const test = base.extend<object, { scene: Scene }>({
  scene: [
    async ({ server }, provide) => provide(await crowdedScene(new World(server.url))),
    { scope: 'worker' },
  ],
});

test('every route of the app is listed here', () => {
  const routes = readdirSync('apps/mobile/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\(\w+\)\/|\.tsx$/g, ''));
  expect(new Set(Object.keys(SCREENS).map((name) => name.split(' ')[0]))).toEqual(new Set(routes));
});

for (const [name, visit] of Object.entries(SCREENS)) {
  test(`${name} opens from a link, is accessible, fits, and leads back`, async ({
    scene,
    phoneOf,
    newWindow,
  }) => {
    const [who, path] = visit(scene);
    const page = who ? await phoneOf(who, path) : await newWindow();
    if (!who) await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(page).toHaveURL(path);

    for (const { colorScheme, ...size } of LOOKS) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(size);
      if (process.env.SCREENSHOTS) {
        await page.waitForTimeout(700);
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/${name.replace(/\W+/g, '-')}.${colorScheme}.png`,
        });
      }
      await expectAccessible(page);
      await expectFinished(page);
    }

    if (await button(page, 'Back').isVisible()) {
      await button(page, 'Back').click();
      await expect(page).not.toHaveURL(path);
      await expect(page.getByRole('heading').first()).toBeVisible();
    }
  });
}
