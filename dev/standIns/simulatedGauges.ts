import { Alarm, type Clock } from '../../src/core/clock';
import { shortUuid } from '../../src/services/adapter/radio';
import { adapterLine, shaftAt, type ShaftState } from '../demo/shaft';
import type { Rig } from './Rig';
import type { SimulatedDevice } from './SimulatedRadio';

export const UART = { service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e', uuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e' };
const HM10 = { service: shortUuid('ffe0'), uuid: shortUuid('ffe1') };
const BATTERY = { service: shortUuid('180f'), uuid: shortUuid('2a19'), read: () => String.fromCharCode(82) };

const littleEndian = (value: number, length: number) =>
  String.fromCharCode(...Array.from({ length }, (_, byte) => (value >> (8 * byte)) & 0xff));
const signed = (mm: number, length: number) => (mm < 0 ? '-' : '+') + Math.abs(mm).toFixed(3).padStart(length, '0');

const plunger = (clock: Clock, rig: Rig): ShaftState => {
  const turning = shaftAt(clock.now());
  return { ...turning, mm: rig.readingMm ?? turning.mm };
};

/** Calls `send` ten times a second, and once more on each press. */
function sense(clock: Clock, rig: Rig, send: (state: ShaftState, isPressed: boolean) => void) {
  const timer = new Alarm(clock);
  const tick = () => {
    timer.set(100, tick);
    send(plunger(clock, rig), false);
  };
  const stopPresses = rig.pressed.on(() => {
    send(plunger(clock, rig), true);
    tick();
  });
  tick();
  return () => {
    timer.clear();
    stopPresses();
  };
}

const tiltAdapter = (clock: Clock, rig: Rig): SimulatedDevice => ({
  ...{ id: 'C4:3A:10:00:00:01', name: 'Tilt adapter', rssi: -52, services: [UART.service] },
  characteristics: [UART],
  run: (notify) =>
    sense(clock, rig, (state, isPressed) => {
      if (rig.is('garbled')) notify(UART.uuid, 'V,\xff\xfe?\n');
      notify(UART.uuid, `${adapterLine(state, isPressed)}\n`);
    }),
});

const multiplexer = (clock: Clock, rig: Rig): SimulatedDevice => ({
  ...{ id: 'C4:3A:10:00:00:02', name: 'Multiplexer', rssi: -78, services: [HM10.service] },
  characteristics: [HM10],
  keepsDefaultMtu: true,
  run: (notify) => sense(clock, rig, ({ mm }, isPressed) => isPressed && notify(HM10.uuid, `01A${signed(mm, 8)}\r`)),
});

/** In no table: its readings are on one of two vendor characteristics. */
const digimaticBridge = (clock: Clock, rig: Rig): SimulatedDevice => ({
  ...{ id: 'C4:3A:10:00:00:03', name: 'Serial bridge', rssi: -68, services: [] },
  characteristics: ['fff1', 'fff2'].map((uuid) => ({ service: shortUuid('fff0'), uuid: shortUuid(uuid) })),
  run: (notify) =>
    sense(clock, rig, ({ mm }) => {
      notify(shortUuid('fff1'), 'UP\r\n');
      notify(shortUuid('fff2'), `FFFF${mm < 0 ? 8 : 0}${signed(mm, 7).replace(/\D/g, '')}30\r\n`);
    }),
});

export function sylvacGauge(clock: Clock, rig: Rig, exponent = -7, unit = 0x2701): SimulatedDevice {
  const reading = {
    service: shortUuid('5000'),
    uuid: shortUuid('5020'),
    descriptor: `\x10${littleEndian(exponent, 1)}${littleEndian(unit, 2)}\x01\0\0`,
    read: () => littleEndian(Math.round(plunger(clock, rig).mm / 10 ** (exponent + 3)), 4),
  };
  const parameters = {
    service: shortUuid('5000'),
    uuid: shortUuid('5021'),
    read: () => littleEndian(rig.is('maxMode') ? 0x1002 : 0x1000, 2),
  };
  const button = { service: 'c1b25000-caaf-6d0e-4c33-7dae30052840', uuid: 'c1b25010-caaf-6d0e-4c33-7dae30052840' };
  const sent = new Map<string, string>();
  return {
    ...{ id: 'C4:3A:10:00:00:04', name: 'SY289', rssi: -64, services: [] },
    characteristics: [reading, parameters, button, BATTERY],
    run: (notify) =>
      sense(clock, rig, ({ mm }, isPressed) => {
        for (const { uuid, read } of [parameters, reading]) {
          const packet = read();
          if (packet !== sent.get(uuid)) notify(uuid, packet);
          sent.set(uuid, packet);
        }
        if (isPressed) notify(button.uuid, `${signed(mm, 7)}\r`);
      }),
  };
}

const bystander = (id: string, name: string | null, rssi: number): SimulatedDevice => ({
  ...{ id, name, rssi, services: [] },
  characteristics: [BATTERY],
  run: () => () => {},
});

export const simulatedDevices = (clock: Clock, rig: Rig) => [
  bystander('7B:11:02:00:00:05', null, -91),
  bystander('7B:11:02:00:00:06', 'Headset', -47),
  ...[tiltAdapter, sylvacGauge, multiplexer, digimaticBridge].map((create) => create(clock, rig)),
];
