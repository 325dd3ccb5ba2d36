import ipaddr from 'ipaddr.js';

import { DAY_MS, HOUR_MS, SECOND_MS } from '../clock.js';
import type { Config } from '../config.js';
import type { CodeRequest } from './codeRequest.js';
import { MAX_FAILURE_COUNT } from './codeRules.js';
import { computeHmac, hashEmail } from './hashing.js';
import type { RateLimit } from './rateLimitRepository.js';

const CODES_PER_EMAIL_PER_DAY = 50;
const CODES_PER_EMAIL_AND_IP_PER_DAY = 10;
const RESEND_INTERVAL_MS = 30 * SECOND_MS;

interface LimitPolicy {
  /** Limits on mails to one address, in key order. Every key starts with the address's hash. */
  getEmailLimits(request: CodeRequest): RateLimit[];
  getIpSendLimit(request: CodeRequest): RateLimit;
  getIpVerifyLimit(request: CodeRequest): RateLimit;
}

export function createLimitPolicy({ authSecret, codesPerIpPerHour }: Config): LimitPolicy {
  function hashIp(ip: string): string {
    return computeHmac(authSecret, 'ip', getNetworkAddress(ip)).toString('hex');
  }

  return {
    getEmailLimits({ email, ip, purpose }) {
      const emailHash = hashEmail(authSecret, email);
      return [
        { key: `${emailHash}:day`, points: CODES_PER_EMAIL_PER_DAY, windowMs: DAY_MS },
        {
          key: `${emailHash}:day:${hashIp(ip)}`,
          points: CODES_PER_EMAIL_AND_IP_PER_DAY,
          windowMs: DAY_MS,
        },
        { key: `${emailHash}:resend:${purpose}`, points: 1, windowMs: RESEND_INTERVAL_MS },
      ];
    },
    getIpSendLimit: ({ ip }) => ({
      key: `send:${hashIp(ip)}`,
      points: codesPerIpPerHour,
      windowMs: HOUR_MS,
    }),
    getIpVerifyLimit: ({ ip }) => ({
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
