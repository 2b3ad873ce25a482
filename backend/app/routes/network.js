import rateLimit from '@fastify/rate-limit';

/** What limits by address count: an IPv4 address, or the /64 within which an IPv6 client moves freely. */
export const networkOf = (request) => rateLimit.normalizeIP(request.ip ?? '', 64);
