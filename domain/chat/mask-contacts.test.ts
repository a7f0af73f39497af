import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { maskContacts } from './mask-contacts';

describe('maskContacts', () => {
  it.each([
    '4155550132',
    '14155550132',
    '415-555-0132',
    '(415) 555-0132',
    '(415)5550132',
    '415.555.0132',
    '415 - 555 - 0132',
    '415–555–0132',
    '415_555_0132',
    '602, 555, 0164',
    '415,555,1234',
    '415 555 1200',
    '+1 800 800 1000',
    '1-415-555-0132',
    '+1 (415) 555-0132',
    '(+1) 415 555 0132',
    '415 555 01 32',
    '4 1 5 5 5 5 0 1 3 2',
    '4,1,5,5,5,5,0,1,3,2',
    '415-555-O132',
    '415\n555\n0132',
    '415 dash 555 dash 0132',
    '415, then 555, then 0132',
    '555-555-0132',
    '+44 20 7946 0958',
    '+52 55 5555 0132',
    '011 44 20 7946 0958',
    '４１５５５５０１３２',
    '٤١٥٥٥٥٠١٣٢',
    '۴۱۵-۵۵۵-۰۱۳۲',
    '415\u200b555\u200b0132',
    '4️⃣1️⃣5️⃣5550132',
  ])('masks the phone number %j', (phone) => {
    expect(maskContacts(`Try ${phone} after lunch.`)).toBe('Try ••• after lunch.');
  });

  it.each([
    ['en', 'Four One Five, five five five, oh one three two'],
    ['en', 'four fifteen triple five zero one thirty-two'],
    ['en', '415 five five five 0132'],
    ['en', 'five five five zero one three two'],
    ['es', 'cuatro uno cinco cinco cinco cinco cero uno treinta y dos'],
    ['zh', '四一五五五五零幺三二'],
    ['vi', 'bốn một năm năm năm năm không một ba hai'.normalize('NFD')],
    ['ko', '사일오 오오오 공일삼이'],
    ['ru', 'четыре один пять пять пять пять ноль один три два'],
    ['ar', 'أربعة واحد خمسة خمسة خمسة خمسة صفر واحد ثلاثة اثنان'],
    ['fr', 'quatre un cinq cinq cinq cinq zéro un trois deux'],
    ['pt', 'quatro um cinco cinco cinco cinco zero um três dois'],
    ['de', 'vier eins fünf fünf fünf fünf null eins drei zwo'],
    ['it', 'quattro uno cinque cinque cinque cinque zero uno tre due'],
    ['pl', 'cztery jeden pięć pięć pięć pięć zero jeden trzy dwa'],
  ])('masks a number spelled out in %s: %s', (_language, phone) => {
    expect(maskContacts(`OK: ${phone}!`)).toBe('OK: •••!');
  });

  it.each([
    ['call me at 555-0132', 'call me at •••'],
    ['mon numéro est le 06 39 98 01 32', 'mon numéro est le •••'],
    ['手机号是13800138000', '手机号是•••'],
    ['555-0132 is my number', '••• is my number'],
    ['555-0132 is my landline', '••• is my landline'],
    ['cell: 41555 50132', 'cell: •••'],
    ['call me at 415, 555, 1200', 'call me at •••'],
  ])('masks an unusual number beside a phone word: %s', (text, expected) => {
    expect(maskContacts(text)).toBe(expected);
  });

  it.each([
    'sam@example.com',
    'Sam.Lee+tires@Mail.Example.co.uk',
    "o'neil@example.org",
    'josé@example.com',
    'sam@example.con',
    'sam @ example . com',
    'sam(at)example.com',
    'sam [at] example [dot] com',
    'sam dot lee at example dot com',
    'sam AT example DOT com',
    'sam.lee at example.com',
    'sam at gmail',
    'sam at example.com',
    'sam arroba example punto com',
    'sam собака example точка com',
    's a m @ e x a m p l e . c o m',
    'ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ',
    '4155550132@example.com',
  ])('masks the email address %s', (email) => {
    expect(maskContacts(`Try ${email}. Call later.`)).toBe('Try •••. Call later.');
  });

  it.each([
    '205/55R16 91V or 2055516',
    'front 225 45 17 245 40 17',
    '225 45 17 o 235 40 18',
    'text me 2055516 prices',
    'VIN 1G1JC5T4155550132',
    '$1,415.55 or $415 555 1200',
    'quotes were 415, 555, 1200',
    '600 800 1000',
    'it went 310 then 450 then 1200',
    'my gmail is full. I sent it on yahoo',
    'quotes of 299 399 1099',
    'torque 140, 162, 1213',
    'ZIP 85004-1234',
    'call me on 10/12/2027 10:30',
    '2027-04-15 1200',
    'gasket 90430-12031',
    'part number 9043012031',
    'sensor 234-9005',
    'P0300 P0301 P0302',
    'tread is 4/32 5/32 6/32 4/32',
    'pressures 32 32 35 35 60',
    '125,000 miles on a 2015',
    '4 @ 120.00 each',
    'meet me @ home. Call first',
    'cheaper at example.com',
    'they were $120 at example.com',
    'one or two tires at four',
    'Ｒ１７ ½ ٣ 🙂',
  ])('leaves "%s" unchanged', (text) => {
    expect(maskContacts(text)).toBe(text);
  });

  it.each([
    ['2055516 415-555-0132 4 tires', '2055516 ••• 4 tires'],
    ['415-555-0132/415-555-0133', '•••/•••'],
    ['(415-555-0132)', '(•••)'],
    ['my gmail is sam.lee79.', 'my gmail is •••.'],
    ['samlee79 on yahoo', '••• on yahoo'],
    ['my gmail is sam79@example.com', 'my gmail is •••'],
    ['email me at sam@example.com', 'email me at •••'],
    ['邮箱是sam@example.com谢谢', '邮箱是•••谢谢'],
    ['½ 🙂 İ 4155550132 ㎞', '½ 🙂 İ ••• ㎞'],
  ])('masks only the contact in "%s"', (text, expected) => {
    expect(maskContacts(text)).toBe(expected);
  });

  it('drops the override that would show a reversed address the right way round', () => {
    expect(maskContacts('\u202emoc.elpmaxe@mas')).toBe('moc.elpmaxe@mas');
  });

  it('masks any US number in its usual groups', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('205', '212', '225', '305', '602', '787'),
        fc.integer({ min: 200, max: 999 }),
        fc.stringMatching(/^\d{4}$/),
        fc.constantFrom('', ' ', '-', '.', '/'),
        (areaCode, exchange, line, separator) => {
          expect(maskContacts(`try ${[areaCode, exchange, line].join(separator)}`)).toBe('try •••');
        },
      ),
      { numRuns: 1000 },
    );
  });

  it('masks a contact at the end of a transcript of the maximum length', () => {
    const filler = 'brakes at 60 @ 1.5 '.repeat(525);
    expect(maskContacts(`${filler}ok 415-555-0132`)).toBe(`${filler}ok •••`);
  });
});
