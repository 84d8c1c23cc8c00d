import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { WebSocket } from 'ws';
import { expect, test } from '../support/browser';
import { formatTriggerLine } from '../support/fixtures';

test('the adapter CLI replays a file after a newline on stdin', async ({ app }) => {
  const replayPath = test.info().outputPath('lines.txt');
  writeFileSync(replayPath, [0.01, 0.04, 0.025].map((mm) => formatTriggerLine(mm).trim()).join('\r\n'));
  const cliProcess = spawn(process.execPath, [
    '--import',
    'tsx',
    'dev/adapter/cli.ts',
    '--port',
    '0',
    '--replay',
    replayPath,
  ]);
  try {
    const [startupMessage] = await once(cliProcess.stdout, 'data');
    await app.connectWifi(/port (\d+)/.exec(startupMessage)[1]);
    await app.startRecording({ options: ['Single'] });
    cliProcess.stdin.write('\n');
    await expect(app.getStatistic('count')).toHaveText('3');
  } finally {
    cliProcess.kill();
  }
});

test('the TCP relay rejects a WebSocket from another origin', async ({ adapter, baseURL }) => {
  const relayPort = Number(new URL(baseURL).port) + 1;
  const socket = new WebSocket(`ws://127.0.0.1:${relayPort}/?host=127.0.0.1&port=${adapter.port}`, {
    origin: 'http://localhost:1',
  });
  await expect(once(socket, 'open')).rejects.toThrow('401');
  expect(adapter.server.clients.size).toBe(0);
});
