import type { World } from '../../../server/test/talk-scenes';
import { advance, fakeOrigin, newStudent, newTalk, newWorker } from './server';

export const world: World = {
  get origin() {
    return fakeOrigin();
  },
  student: () => newStudent(),
  worker: (company = 'Aozora') => newWorker({ company }),
  talk: newTalk,
  advance,
};
