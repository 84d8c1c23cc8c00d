import { createServer } from 'node:http';
import sirv from 'sirv';
import { startCompanion } from '../../dev/server/companion';
import { runExpo } from '../../dev/server/expo';

// Exports the dev entry point as a production web build and serves it on the port given as the first argument.
const port = Number(process.argv[2]);

runExpo('export', 'dev', '--platform', 'web').on('exit', async (exitCode) => {
  if (exitCode !== 0) process.exit(1);
  await startCompanion(port);
  createServer(sirv('dev/dist')).listen(port, '127.0.0.1');
});
