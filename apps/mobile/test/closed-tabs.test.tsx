import { openApp, press, see, seePath } from './support/app';
import { newStudent } from './support/server';

it.each(['Timeline', 'Offers'])('says that %s is not open yet, and leads back to Search', async (tab) => {
  await openApp('/', await newStudent());
  await press(tab, 'tab');
  await see(/not open yet/);
  await press('Find people');
  await seePath('/');
});
