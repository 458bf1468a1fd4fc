// npm runs `prepare` after any install in this folder, but only an install from a git URL needs a build there,
// since that one skips `prepack`. npm marks it with this variable, and by then has installed the build tools.
import { execSync } from 'node:child_process';
import process from 'node:process';

if (process.env._PACOTE_NO_PREPARE_) execSync('tsx scripts/build.ts', { stdio: 'inherit' });
