import { formatWait } from '@/engines/account/formatWait';
import { isValidEmail, normalizeEmail, parseCodeInput } from '@/engines/account/signInInput';

describe('e-mail input', () => {
  it('case 18: ignores case, spaces and invisible characters', () => {
    expect(normalizeEmail(' \u200BAna@Example.COM ')).toBe('ana@example.com');
  });

  it.each(['', 'ana', 'ana@example', 'ana@example.com, bo@example.com'])('refuses "%s"', (text) => {
    expect(isValidEmail(text)).toBe(false);
  });
});

describe('parseCodeInput', () => {
  it.each(['012 345', '012-345', 'Your code is 012345. It works for 10 minutes.'])(
    'case 18: reads "%s" as 012345',
    (text) => {
      expect(parseCodeInput(text, '')).toBe('012345');
    },
  );

  it('replaces earlier digits with a code that is pasted after them', () => {
    expect(parseCodeInput('999999012 345', '999999')).toBe('012345');
  });

  it('ignores a seventh typed digit', () => {
    expect(parseCodeInput('0123456', '012345')).toBe('012345');
  });
});

describe('formatWait', () => {
  it.each([
    [1, '1 second'],
    [60, '1 minute'],
    [841, '15 minutes'],
    [86_000, '24 hours'],
  ])('formats %d seconds as "%s"', (seconds, expected) => {
    expect(formatWait(seconds)).toBe(expected);
  });
});
