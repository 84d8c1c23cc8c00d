import { LineFramer } from '../../../core/adapter/LineFramer';
import { SylvacPackets } from '../../../core/adapter/SylvacPackets';
import { shortUuid, type Characteristic } from '../radio';
import type { Peripheral } from './profile';

const FORMAT_DESCRIPTOR = shortUuid('2904');
const PARAMETERS = shortUuid('5021');
const BUTTON = 'c1b25010-caaf-6d0e-4c33-7dae30052840';
const BATTERY = shortUuid('2a19');

export async function startSylvac(peripheral: Peripheral, reading: Characteristic) {
  const { sendLine } = peripheral;
  const packets = new SylvacPackets(await peripheral.readDescriptor(reading, FORMAT_DESCRIPTOR));
  const find = (uuid: string) => peripheral.characteristics.find((candidate) => candidate.uuid === uuid);

  /** The gauge notifies only on change, so the present value is read too, unless a newer one comes first. */
  async function follow(uuid: string, toLine: (packet: string) => string | null, isVital = true) {
    const characteristic = find(uuid);
    let wasNotified = false;
    const onPacket = (packet: string) => {
      wasNotified = true;
      sendLine(toLine(packet));
    };
    if (characteristic?.notifies) peripheral.listen(characteristic, onPacket, () => isVital);
    if (!characteristic?.isReadable) return;
    const present = await peripheral.read(characteristic);
    if (!wasNotified) sendLine(toLine(present));
  }

  // The mode comes first: it says whether the readings are real or held.
  await follow(PARAMETERS, (packet) => packets.parameters(packet));
  sendLine(packets.refusal);
  const button = find(BUTTON);
  const presses = new LineFramer((text) => sendLine(packets.button(text)));
  if (button) peripheral.listen(button, (text) => presses.push(text));
  await follow(reading.uuid, (packet) => packets.reading(packet));
  // Not awaited: a battery read that fails or times out must not fail the connection.
  follow(BATTERY, (packet) => packets.battery(packet), false).catch(() => {});
}
