import ipaddr from 'ipaddr.js';

/** Each trusted proxy appends one address. Anything further left was sent by the client. */
export const getClientAddress = (request, trustedProxyCount) => {
  const forwardedAddresses = request.headers['x-forwarded-for']?.split(',') ?? [];
  const addresses = [...forwardedAddresses, request.socket.remoteAddress];
  return (addresses.at(-1 - trustedProxyCount) ?? addresses[0]).trim();
};

/** The subject of a per-IP limit. An IPv6 client can choose any address in its /64 network. */
export const getClientNetwork = (address) => {
  if (!ipaddr.IPv6.isValid(address)) return address;

  const ipv6Address = ipaddr.IPv6.parse(address);
  if (ipv6Address.isIPv4MappedAddress()) return ipv6Address.toIPv4Address().toString();
  return `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`)}/64`;
};
