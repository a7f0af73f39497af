/** The words for 0 to 9, in order. A slash separates the spellings of one digit. */
const DIGIT_WORDS = {
  en: 'zero/oh/o one two three four five six seven eight nine',
  es: 'cero uno dos tres cuatro cinco seis siete ocho nueve',
  zh: '零/〇 一/幺/壹 二/两/贰 三/叁 四/肆 五/伍 六/陆 七/柒 八/捌 九/玖',
  vi: 'không/khong một/mot hai ba bốn/bon/tư năm/nam sáu/sau bảy/bẩy/bay tám/tam chín/chin',
  ko: '공/영 일/하나 이/둘 삼/셋 사/넷 오/다섯 육/륙/여섯 칠/일곱 팔/여덟 구/아홉',
  ru: 'ноль/нуль один два три четыре пять шесть семь восемь девять',
  ar: 'صفر واحد اثنان/اثنين/إثنين/اتنين ثلاثة/ثلاثه/تلاتة أربعة/اربعة/اربعه خمسة/خمسه ستة/سته سبعة/سبعه ثمانية/ثمانيه/تمانية تسعة/تسعه',
  fr: 'zéro un deux trois quatre cinq six sept huit neuf',
  pt: 'zero um dois três quatro cinco seis/meia sete oito nove',
  de: 'null eins zwei/zwo drei vier fünf/fuenf/funf sechs sieben acht neun',
  it: 'zero uno due tre quattro cinque sei sette otto nove',
  pl: 'zero jeden dwa trzy cztery pięć/piec sześć/szesc siedem osiem dziewięć/dziewiec',
};

/** English and Spanish speakers also say a phone number in pairs: "zero one forty-two". */
const PAIR_WORDS = [
  {
    units: DIGIT_WORDS.en,
    fromTen: 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
    tensFromTwenty: 'twenty thirty forty fifty sixty seventy eighty ninety',
    joiners: [' ', '-', ''],
  },
  {
    units: DIGIT_WORDS.es,
    fromTen:
      'diez once doce trece catorce quince dieciséis/dieciseis diecisiete dieciocho diecinueve ' +
      'veinte veintiuno veintidós/veintidos veintitrés/veintitres veinticuatro veinticinco ' +
      'veintiséis/veintiseis veintisiete veintiocho veintinueve',
    tensFromTwenty: 'veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa',
    joiners: [' y '],
  },
];

type NumberWord = [word: string, digits: string];

function enumerateWords(words: string, firstValue: number): NumberWord[] {
  return words
    .split(' ')
    .flatMap((spellings, index) =>
      spellings.split('/').map((word): NumberWord => [word, String(firstValue + index)]),
    );
}

function listPairWords(language: (typeof PAIR_WORDS)[number]): NumberWord[] {
  const units = enumerateWords(language.units, 0).filter(([, digit]) => digit !== '0');
  const words = enumerateWords(language.fromTen, 10);
  for (const [tensWord, tensDigit] of enumerateWords(language.tensFromTwenty, 2)) {
    words.push([tensWord, `${tensDigit}0`]);
    for (const [unitWord, unitDigit] of units) {
      for (const joiner of language.joiners) {
        words.push([tensWord + joiner + unitWord, tensDigit + unitDigit]);
      }
    }
  }
  return words;
}

/** Lower-case number words in every supported language, with the digits that they stand for. */
export const DIGITS_BY_WORD: ReadonlyMap<string, string> = new Map([
  ...Object.values(DIGIT_WORDS).flatMap((words) => enumerateWords(words, 0)),
  ...PAIR_WORDS.flatMap(listPairWords),
  ...enumerateWords(DIGIT_WORDS.en, 0).flatMap(([word, digit]): NumberWord[] => [
    [`double ${word}`, digit.repeat(2)],
    [`triple ${word}`, digit.repeat(3)],
    [`${word} hundred`, `${digit}00`],
  ]),
]);
