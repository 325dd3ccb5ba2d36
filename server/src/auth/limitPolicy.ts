import ipaddr from 'ipaddr.js';

import { DAY_MS, HOUR_MS, SECOND_MS } from '../clock.js';
import type { Config } from '../config.js';
import { MAX_FAILURE_COUNT } from './codeRules.js';
import { computeHmac } from './hashing.js';
import type { RateLimit } from './rateLimitRepository.js';

interface LimitPolicy {
  /** Limits on mails to one address, in key order. Every key starts with `emailHash`. */
  getEmailLimits(emailHash: string, ip: string): RateLimit[];
  getIpSendLimit(ip: string): RateLimit;
  getIpVerifyLimit(ip: string): RateLimit;
}

export function createLimitPolicy({ authSecret, codesPerIpPerHour }: Config): LimitPolicy {
  function hashIp(ip: string): string {
    return computeHmac(authSecret, 'ip', getNetworkAddress(ip)).toString('hex');
  }

  return {
    getEmailLimits: (emailHash, ip) => [
      { key: `${emailHash}:day`, points: 50, windowMs: DAY_MS },
      { key: `${emailHash}:day:${hashIp(ip)}`, points: 10, windowMs: DAY_MS },
      { key: `${emailHash}:resend`, points: 1, windowMs: 30 * SECOND_MS },
    ],
    getIpSendLimit: (ip) => ({
      key: `send:${hashIp(ip)}`,
      points: codesPerIpPerHour,
      windowMs: HOUR_MS,
    }),
    getIpVerifyLimit: (ip) => ({
      key: `verify:${hashIp(ip)}`,
      points: codesPerIpPerHour * MAX_FAILURE_COUNT,
      windowMs: HOUR_MS,
    }),
  };
}

/** An IPv6 subscriber controls a whole /64, so that prefix counts as one address. */
function getNetworkAddress(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString()
    : address.toString();
}
