import { expect, test } from 'vitest';
import { isPublicAddress } from './public-address.ts';

test.each([
  ['loopback', '127.8.0.1'],
  ['unspecified', '0.0.0.0'],
  ['private', '10.1.2.3'],
  ['private', '172.31.255.255'],
  ['private', '192.168.0.1'],
  ['link-local', '169.254.10.20'],
  ['carrier-grade NAT', '100.64.0.1'],
  ['multicast', '224.0.0.1'],
  ['IPv6 loopback', '::1'],
  ['IPv6 link-local', 'fe80::1'],
  ['IPv6 unique local', 'fd12::1'],
  ['IPv4-mapped', '::ffff:10.0.0.1'],
  ['IPv4-compatible', '::a00:1'],
  ['NAT64', '64:ff9b::a00:1'],
  ['6to4', '2002:a00:1::'],
])('the %s address %s is not public', (_kind, address) => {
  expect(isPublicAddress(address)).toBe(false);
});

test.each(['172.32.0.1', '2a00::1'])('%s is public', (address) => {
  expect(isPublicAddress(address)).toBe(true);
});
