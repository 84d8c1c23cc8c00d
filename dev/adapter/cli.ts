import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { sleep } from '../../src/core/clock';
import { parseWhole } from '../../src/core/forms/fields';
import { messageOf } from '../../src/core/text';
import { clock } from '../../src/services/native/clock';
import { Queue } from '../../src/services/Queue';
import { DemoAdapter } from '../demo/DemoAdapter';
import { LineServer } from './LineServer';

const USAGE = `Usage: npm run adapter -- [--host 127.0.0.1] [--port 9000] [--replay FILE] [--rate 100]

Streams a simulated shaft over TCP. Enter presses the trigger.
With --replay it is silent until Enter, then sends the file's lines once, at --rate lines a second.`;

const OPTIONS = {
  host: { type: 'string', default: '127.0.0.1' },
  port: { type: 'string', default: '9000' },
  replay: { type: 'string' },
  rate: { type: 'string', default: '100' },
  help: { type: 'boolean' },
} as const;

function whole(option: string, text: string, least: number, most: number) {
  const { value, error } = parseWhole(text, least, most);
  if (value === undefined) throw new Error(`--${option}: ${error}`);
  return value;
}

/** Each of these gives what Enter does. */
function simulate(server: LineServer) {
  const demo = new DemoAdapter(clock);
  let waitingPresses = 0;
  let isPressed = false;
  demo.onLine((line) => {
    // The trigger comes up between presses, or they would count as one.
    isPressed = !isPressed && waitingPresses > 0;
    if (isPressed) waitingPresses--;
    server.send(`${line.slice(0, -1)}${Number(isPressed)}\n`);
  });
  demo.connect();
  return () => void waitingPresses++;
}

function replay(server: LineServer, file: string, rate: number) {
  const lines = new TextDecoder()
    .decode(readFileSync(file))
    .split(/[\r\n]+/)
    .filter(Boolean);
  return async () => {
    if (server.clients.size === 0) return console.log('Nobody is connected yet.');
    for (const line of lines) {
      server.send(`${line}\n`);
      await sleep(clock, 1000 / rate);
    }
    console.log(`Sent ${lines.length} lines.`);
  };
}

async function main() {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return console.log(USAGE);
  const server = new LineServer();
  const port = await server.listen(whole('port', values.port, 0, 65535), values.host);
  const cue = values.replay ? replay(server, values.replay, whole('rate', values.rate, 1, 1000)) : simulate(server);
  console.log(
    `Adapter on ${values.host} port ${port}. Enter ${values.replay ? 'starts the replay' : 'presses the trigger'}.`,
  );
  const cues = new Queue();
  createInterface({ input: process.stdin }).on('line', () => cues.run(async () => cue()));
}

main().catch((error) => {
  console.error(`${messageOf(error)}\n\n${USAGE}`);
  process.exit(1);
});
