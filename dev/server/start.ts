import { messageOf } from '../../src/core/text';
import { startCompanion } from './companion';
import { runExpo } from './expo';

const port = Number(process.env.PORT ?? 8081);

startCompanion(port).then(
  () => {
    const expo = runExpo('start', 'dev', '--web', '--localhost', '--port', String(port));
    expo.on('exit', (code) => process.exit(code ?? 0));
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
    console.log(`Runtrue is at http://localhost:${port}. Ctrl-C ends it.`);
  },
  (error) => {
    console.error(`Runtrue needs ports ${port} and ${port + 1}; PORT moves them. ${messageOf(error)}`);
    process.exit(1);
  },
);
