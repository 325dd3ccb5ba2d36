import { listLogsBetween } from '../exerciseLogs';
import { createHistory } from './progressFixtures';

it('loads only the weeks between the two dates of a chart', () => {
  const history = createHistory(['2020-05-05', '2027-01-04', '2027-01-07']);

  const logs = listLogsBetween(history, 'bridge', '2027-01-05', '2027-01-13');

  expect(logs).toMatchObject([{ date: '2027-01-07' }]);
  expect(history.getWeek.mock.calls).toEqual([['2027-01-04']]);
});
