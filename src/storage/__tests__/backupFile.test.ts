import { catalog } from '@/catalog/catalog';

import { parseBackup, serializeBackup } from '../backupFile';
import { createSampleStore, readAfterLaunch } from './sampleRecords';
import version1Sample from './samples/backup-v1.json';

const { account, summary, ...records } = readAfterLaunch(createSampleStore());
const BACKUP = { exportedOn: version1Sample.exportedOn, records };
const sample = JSON.parse(serializeBackup(BACKUP));
const SAMPLE_TEXT = JSON.stringify(sample, null, 2);

function parseEdited(editRecords, original = sample) {
  const file = JSON.parse(JSON.stringify(original));
  editRecords(file.records);
  return parseBackup(JSON.stringify(file));
}

afterEach(() => jest.restoreAllMocks());

describe('a valid backup', () => {
  it.each([
    ['as exported', serializeBackup(BACKUP)],
    ['in format version 1', JSON.stringify(version1Sample)],
    ['with a byte-order mark', `\uFEFF${SAMPLE_TEXT}`],
    ['with CRLF line endings', `${SAMPLE_TEXT.replaceAll('\n', '\r\n')}\r\n`],
    [
      'with its instants rewritten with an offset',
      SAMPLE_TEXT.replace(/\d{4}-[\d-]+T[\d:.]+Z/g, (instant) =>
        new Date(Date.parse(instant) - 5 * 3_600_000).toISOString().replace('Z', '0000-05:00'),
      ),
    ],
    ['with tab indentation', JSON.stringify(sample, null, '\t')],
    ['with its properties in another order', JSON.stringify({ records: null, ...sample })],
  ])('is read %s', (_, text) => {
    expect(parseBackup(text)).toEqual({ backup: BACKUP });
  });

  it.each([
    ['a tick', ({ weeks }) => weeks[0].ticks.push(weeks[0].ticks[0])],
    ['a workout', ({ weeks }) => weeks[0].workouts.push(weeks[0].workouts[0])],
    ['a week', ({ weeks }) => weeks.push(weeks[0])],
    ['an enrollment', ({ enrollments }) => enrollments.push(enrollments[0])],
  ])('case 53: is read with %s that it holds twice counted once', (_, editRecords) => {
    expect(parseEdited(editRecords)).toEqual({ backup: BACKUP });
  });

  it('case 53: is read in format version 1 with a duplicate tick counted once', () => {
    const result = parseEdited(
      ({ activeEnrollments: [{ ticks }] }) => ticks.push(ticks[0]),
      version1Sample,
    );

    expect(result).toEqual({ backup: BACKUP });
  });

  it('case 52: loses only the entries of an unknown exercise', () => {
    const { backup } = parseBackup(SAMPLE_TEXT.replaceAll('"glute-squeeze"', '"retired"'));

    expect(backup.records.weeks[0].workouts[0].finishedExerciseIds).toEqual([
      'bridge',
      'figure-four-stretch',
    ]);
  });

  it('drops an account or an entitlement that was added to the file', () => {
    const result = parseEdited((edited) =>
      Object.assign(edited, { account, summary, entitlement: { active: true } }),
    );

    expect(result).toEqual({ backup: BACKUP });
  });
});

describe('a refused file', () => {
  it.each([
    ['empty', 'an empty file', ' \n'],
    ['otherFormat', "another app's JSON", '{"version":1,"workouts":[]}'],
    ['otherFormat', 'a JSON value that is not an object', 'null'],
    ['otherFormat', 'a CSV file', 'date,exercise\n2027-01-11,Bridge'],
    ['otherFormat', 'an RTF file', '{\\rtf1\\ansi Bridge}'],
    ['newerVersion', 'a later format', '{"format":"matwell-backup","version":3,"data":[]}'],
    ['damaged', 'a file without a version', JSON.stringify({ ...sample, version: undefined })],
  ])('is %s for %s', (problem, _, text) => {
    expect(parseBackup(text)).toEqual({ problem });
  });

  it.each([
    ['little-endian', Buffer.from(`\uFEFF${SAMPLE_TEXT}`, 'utf16le')],
    ['big-endian', Buffer.from(`\uFEFF${SAMPLE_TEXT}`, 'utf16le').swap16()],
  ])('case 55: is named as UTF-16 when it is %s', (_, bytes) => {
    expect(parseBackup(bytes.toString('utf8'))).toEqual({ problem: 'utf16' });
  });

  it('case 54: is damaged for 3 MB of invalid weeks', () => {
    const week = { weekStart: 'not a date', workouts: 0, ticks: 0 };

    expect(parseEdited((edited) => (edited.weeks = Array(60_000).fill(week)))).toEqual({
      problem: 'damaged',
    });
  });

  it('case 54: is not parsed when it is nested millions of levels deep', () => {
    const parseSpy = jest.spyOn(JSON, 'parse');

    const result = parseBackup(`{"format":"matwell-backup","records":${'['.repeat(5_000_000)}`);

    expect(result).toEqual({ problem: 'otherFormat' });
    expect(parseSpy).not.toHaveBeenCalled();
  });

  it('is truncated for every proper prefix of a backup', () => {
    const text = JSON.stringify(sample);

    const problems = [...text]
      .slice(1)
      .map((_, index) => parseBackup(text.slice(0, index + 1)).problem);

    expect(new Set(problems)).toEqual(new Set(['truncated']));
  });

  it.each([
    ['a missing plan', (edited) => delete edited.plan],
    ['missing cautions', (edited) => delete edited.preferences],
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
    ['a weight out of range', ({ profile }) => (profile.weightKg = 251)],
    ['a duplicate area', ({ profile }) => profile.areas.push(profile.areas[0])],
    ['a duplicate week day', ({ plan }) => plan.weekDays.push(plan.weekDays[0])],
    [
      'an exercise twice in the next workout',
      ({ plan: { nextWorkout } }) => nextWorkout.exercises.push(nextWorkout.exercises[0]),
    ],
    [
      'a finished exercise that is not in its workout',
      ({ weeks }) => weeks[0].workouts[0].exercises.shift(),
    ],
    [
      'an exercise that is finished twice',
      ({ weeks: [{ workouts }] }) =>
        workouts[0].finishedExerciseIds.push(workouts[0].finishedExerciseIds[0]),
    ],
  ])('is damaged for %s', (_, editRecords) => {
    expect(parseEdited(editRecords)).toEqual({ problem: 'damaged' });
  });
});
