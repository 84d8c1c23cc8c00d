import { bad, reading, type LineFormat } from '../line';

const LAYOUT = /^0(\d)A([+-](?=.{8}$)\d*\.\d*)$/;
const FAULT = /^9(\d)\d$/;

/** `01A+0000.123`: one line a press, with a channel and no unit. */
export const multiplexer: LineFormat = {
  name: 'Multiplexer',
  parse(line) {
    const fields = LAYOUT.exec(line);
    if (fields) return reading(Number(fields[2]), null, { pressed: true, channel: fields[1] });
    const fault = FAULT.exec(line);
    return fault && bad(`The multiplexer reports an error on channel ${fault[1]}`);
  },
};
