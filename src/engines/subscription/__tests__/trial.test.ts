import { getCancellationDeadline, getTrialEnd } from '@/engines/subscription/trial';

import terms from '../../../../server/legal/terms.json';

it('case 57: the deadline is as long before the end of the trial as the Terms say', () => {
  const noticeHours = Number(JSON.stringify(terms).match(/at least (\d+) hours before/)[1]);
  const trialEnd = getTrialEnd(new Date('2027-01-10T09:26Z'), 3);

  const deadline = getCancellationDeadline(trialEnd);

  expect((trialEnd.getTime() - deadline.getTime()) / 3_600_000).toBe(noticeHours);
});
