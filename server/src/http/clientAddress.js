/** Each trusted proxy appends one address. Anything further left was sent by the client. */
export const getClientAddress = (request, trustedProxyCount) => {
  const forwardedAddresses = request.headers['x-forwarded-for']?.split(',') ?? [];
  const addresses = [...forwardedAddresses, request.socket.remoteAddress];
  return (addresses.at(-1 - trustedProxyCount) ?? addresses[0]).trim();
};
