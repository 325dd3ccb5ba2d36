import { expect, test } from 'vitest';

import { parseCode, parseEmail } from '../src/auth/input.js';

test.for([
  '012 345',
  '012-345',
  '012–345',
  ' 012345\n',
  '012\u00a0345',
  '\u200e012345',
  '０１２３４５',
])('case 18: reads the code %j as 012345', (input) => {
  expect(parseCode(input)).toBe('012345');
});

test.for([
  ' Ana@Example.COM ',
  '\tana@example.com\u00a0',
  '\u200bana@example.com',
  'ａｎａ＠example.com',
])('case 18: reads the e-mail %j as ana@example.com', (input) => {
  expect(parseEmail(input)).toBe('ana@example.com');
});

test.for(["o'neil@example.com", 'a=b#c@example.com', 'ana.b+pilates@mail.example.com'])(
  'keeps the e-mail %j',
  (input) => {
    expect(parseEmail(input)).toBe(input);
  },
);

test('straightens the apostrophe that a phone keyboard curls', () => {
  expect(parseEmail('o’neil@example.com')).toBe("o'neil@example.com");
});

test.for([
  'ana..b@example.com',
  '.ana@example.com',
  'ana@example',
  'ana@-example.com',
  'ana@192.0.2.1',
])('refuses the e-mail %j', (input) => {
  expect(() => parseEmail(input)).toThrow('email must be one ASCII address');
});
