import { getNetworkAddress } from '../../src/services/auth/networkAddress';

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['::ffff:c000:201', '192.0.2.1'],
  ['2001:db8:0:1::1', '2001:db8:0:1::'],
  ['2001:0DB8:0000:0001:FFFF:FFFF:FFFF:FFFF', '2001:db8:0:1::'],
  ['2001:db8:0:2::1', '2001:db8:0:2::'],
  ['', ''],
])('maps %j to the network %j', (ipAddress, expected) => {
  expect(getNetworkAddress(ipAddress)).toBe(expected);
});
