import { addTick, createEnrollment, DAY_NUMBERS } from '../enrollment';

function createTickedEnrollment(dayNumbers) {
  return dayNumbers.reduce(
    (enrollment, dayNumber) => addTick(enrollment, { dayNumber, date: '2027-02-07' }),
    createEnrollment('enrollment-1', 'challenge-1', '2027-01-11'),
  );
}

describe('addTick', () => {
  it('keeps a challenge active when day 28 is ticked and an earlier day is not', () => {
    expect(createTickedEnrollment(DAY_NUMBERS.slice(1)).status).toBe('active');
  });

  it('completes a challenge with its 28th tick, whichever day that is', () => {
    expect(createTickedEnrollment([...DAY_NUMBERS].reverse()).status).toBe('completed');
  });
});
