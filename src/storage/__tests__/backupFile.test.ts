import { catalog } from '@/catalog/catalog';

import { parseBackup, serializeBackup } from '../backupFile';
import sample from './samples/backup-v1.json';

const SAMPLE_TEXT = JSON.stringify(sample, null, 2);
const SAMPLE_BACKUP = { exportedOn: sample.exportedOn, records: sample.records };

function parseEditedSample(editRecords) {
  const file = JSON.parse(SAMPLE_TEXT);
  editRecords(file.records);
  return parseBackup(JSON.stringify(file));
}

function createEnrollments(enrollmentCount) {
  return catalog.challenges.slice(0, enrollmentCount).map(({ id }) => ({
    id: `enrollment-${id}`,
    challengeId: id,
    startDate: '2027-01-11',
    ticks: [],
    status: 'active',
  }));
}

describe('serializeBackup', () => {
  it('writes the format of the version 1 sample', () => {
    expect(JSON.parse(serializeBackup(SAMPLE_BACKUP))).toEqual(sample);
  });
});

describe('parseBackup', () => {
  it.each([
    ['as committed', SAMPLE_TEXT],
    ['with a byte-order mark', `\uFEFF${SAMPLE_TEXT}`],
    ['with CRLF line endings', `${SAMPLE_TEXT.replaceAll('\n', '\r\n')}\r\n`],
    ['with tab indentation', JSON.stringify(sample, null, '\t')],
    ['with its properties in another order', JSON.stringify({ records: null, ...sample })],
  ])('reads the version 1 sample %s', (_, text) => {
    expect(parseBackup(text)).toEqual({ backup: SAMPLE_BACKUP });
  });

  it.each([
    ['empty', 'an empty file', ' \n'],
    ['otherFormat', "another app's JSON", '{"version":1,"workouts":[]}'],
    ['otherFormat', 'a JSON value that is not an object', 'null'],
    ['otherFormat', 'a CSV file', 'date,exercise\n2027-01-11,Bridge'],
    ['otherFormat', 'an RTF file', '{\\rtf1\\ansi Bridge}'],
    ['newerVersion', 'a later format', '{"format":"matwell-backup","version":2,"data":[]}'],
    ['damaged', 'a file without a version', JSON.stringify({ ...sample, version: undefined })],
  ])('reports %s for %s', (problem, _, text) => {
    expect(parseBackup(text)).toEqual({ problem });
  });

  it('reports truncated for every proper prefix of a backup', () => {
    const text = JSON.stringify(sample);

    const problems = [...text]
      .slice(1)
      .map((_, index) => parseBackup(text.slice(0, index + 1)).problem);

    expect(new Set(problems)).toEqual(new Set(['truncated']));
  });

  it.each([
    ['a missing record', (records) => delete records.plan],
    ['an unknown exercise', ({ plan }) => (plan.rotation[0][0].exerciseId = 'handstand')],
    ['an impossible date', ({ plan }) => (plan.startDate = '2027-02-30')],
    ['a date whose next day has a five-digit year', ({ plan }) => (plan.startDate = '9999-12-31')],
    ['a date with a three-digit year', ({ plan }) => (plan.startDate = '0999-01-04')],
    ['a goal date on the start date', ({ plan }) => (plan.estimatedGoalDate = plan.startDate)],
    ['one workout day a week', ({ plan }) => (plan.weekDays = [1])],
    ['seven workout days a week', ({ plan }) => (plan.weekDays = [0, 1, 2, 3, 4, 5, 6])],
    [
      'every exercise hidden',
      ({ preferences }) => (preferences.hiddenExerciseIds = catalog.exercises.map(({ id }) => id)),
    ],
    [
      'replacements that leave no exercise available',
      ({ preferences }) =>
        (preferences.replacements = Object.fromEntries(
          catalog.exercises.map(({ id }, index) => [id, catalog.exercises.at(index - 1).id]),
        )),
    ],
    ['a weight out of range', ({ profile }) => (profile.weightKg = 251)],
    ['a duplicate area', ({ profile }) => profile.areas.push(profile.areas[0])],
    ['a duplicate week day', ({ plan }) => plan.weekDays.push(plan.weekDays[0])],
    [
      'an exercise twice in a plan workout',
      ({ plan }) => plan.rotation[0].push(plan.rotation[0][0]),
    ],
    ['a week that starts on a Tuesday', ({ weeks }) => (weeks[0].weekStart = '2027-01-05')],
    ['a workout outside its week', ({ weeks }) => (weeks[0].workouts[0].date = '2027-01-11')],
    ['a tick outside its week', ({ weeks }) => (weeks[0].ticks[0].date = '2027-01-03')],
    ['a duplicate week', ({ weeks }) => weeks.push({ ...weeks[0], workouts: [], ticks: [] })],
    ['a duplicate workout id', ({ weeks }) => (weeks[1].workouts[0].id = weeks[0].workouts[0].id)],
    ['a duplicate tick in a week', ({ weeks }) => weeks[0].ticks.push(weeks[0].ticks[0])],
    [
      'a finished exercise that is not in its workout',
      ({ weeks }) => weeks[0].workouts[0].exercises.shift(),
    ],
    [
      'an exercise that is finished twice',
      ({ weeks: [{ workouts }] }) =>
        workouts[0].finishedExerciseIds.push(workouts[0].finishedExerciseIds[0]),
    ],
    [
      'a challenge day that is ticked twice',
      ({ activeEnrollments: [{ ticks }] }) => ticks.push(ticks[0]),
    ],
    [
      'a challenge that is active twice',
      ({ activeEnrollments }) => activeEnrollments.push({ ...activeEnrollments[0], id: 'second' }),
    ],
    [
      'a duplicate enrollment id',
      (records) => (records.pastEnrollments[0].id = records.activeEnrollments[0].id),
    ],
    [
      'a left challenge among the active ones',
      ({ activeEnrollments }) => (activeEnrollments[0].status = 'left'),
    ],
    [
      'a completed challenge with unticked days',
      ({ pastEnrollments }) => (pastEnrollments[0].status = 'completed'),
    ],
    ['six active challenges', (records) => (records.activeEnrollments = createEnrollments(6))],
  ])('reports damaged for %s', (_, editRecords) => {
    expect(parseEditedSample(editRecords)).toEqual({ problem: 'damaged' });
  });

  it('accepts five active challenges', () => {
    const result = parseEditedSample(
      (records) => (records.activeEnrollments = createEnrollments(5)),
    );

    expect(result.backup.records.activeEnrollments).toHaveLength(5);
  });

  it('drops an account or an entitlement that was added to the file', () => {
    const result = parseEditedSample((records) =>
      Object.assign(records, {
        account: { email: 'ana@example.com' },
        entitlement: { active: true },
      }),
    );

    expect(result).toEqual({ backup: SAMPLE_BACKUP });
  });
});
