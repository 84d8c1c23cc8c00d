import { FormCheck, parseWhole } from './fields';

export interface Address {
  host: string;
  port: number;
}

const HOST_NAME = /^[a-z\d_]([a-z\d_-]*[a-z\d])?(\.[a-z\d]([a-z\d-]*[a-z\d])?)*\.?$/;
const IPV6 = /^[a-f\d]*(:[a-f\d]*){2,7}$/;
// A leading zero is refused because resolvers read it as octal.
const isOctet = (part: string) => /^(0|[1-9]\d{0,2})$/.test(part) && Number(part) <= 255;

function hostError(host: string) {
  if (host === '') return 'Enter the adapter’s address, such as 192.168.4.1.';
  if (IPV6.test(host)) return undefined;
  if (/[:/]/.test(host)) return 'Enter the address alone, without a prefix or a port.';
  if (!/^[\d.]+$/.test(host)) return HOST_NAME.test(host) ? undefined : 'That is not a host name or an IP address.';
  const parts = host.split('.');
  if (parts.length === 4 && parts.every(isOctet)) return undefined;
  return 'An IP address is four numbers from 0 to 255, without leading zeros.';
}

export function checkAddress(typedHost: string, typedPort: string) {
  const check = new FormCheck();
  const host = check.text('host', typedHost).toLowerCase().replaceAll(',', '.');
  check.refuse('host', hostError(host));
  return check.result<Address>({ host, port: check.number('port', parseWhole(typedPort, 1, 65535)) });
}
