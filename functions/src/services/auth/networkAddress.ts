import ipaddr from 'ipaddr.js';

/** One subscriber holds at least a network of this size, and can send from any address in it. */
const IPV6_PREFIX_LENGTH = 64;

/** Returns the /64 network of an IPv6 address and the IPv4 form of a mapped one. Any other value is unchanged. */
export function getNetworkAddress(ipAddress: string): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.IPv6.parse(ipAddress);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/${IPV6_PREFIX_LENGTH}`).toString();
}
