import { parseCodeInput } from '@/engines/account/codeInput';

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
