import ipaddr from 'ipaddr.js';

const IPV6_GLOBAL_UNICAST_RANGE = '2000::/3';

/** False for private, loopback, link-local and all other special-purpose IP addresses. */
export function isPublicAddress(address: string): boolean {
  const parsedAddress = ipaddr.process(address);
  const isAssigned =
    parsedAddress.kind() === 'ipv4' ||
    parsedAddress.match(ipaddr.parseCIDR(IPV6_GLOBAL_UNICAST_RANGE));
  return isAssigned && parsedAddress.range() === 'unicast';
}
