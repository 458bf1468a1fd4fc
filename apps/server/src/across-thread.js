// Run from source, a thread needs a TypeScript loader of its own. In the build, the bundled thread has this name.
import { register } from 'tsx/esm/api';

register();
await import('./features/screening/across-thread.ts');
