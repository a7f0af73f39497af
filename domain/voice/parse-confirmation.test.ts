import { describe, expect, it } from 'vitest';
import { parseConfirmation } from './parse-confirmation';

describe.each([
  ['en', 'Yes, send it please.', "No, don't send it"],
  ['es', 'Sí, envíalo', 'No, cancela'],
  ['zh', '好的，没问题', '不，别发'],
  ['vi', 'Ừ, gửi đi', 'Không, đừng gửi'],
  ['ko', '네, 보내줘', '아니요'],
  ['ru', 'Да, отправляй', 'Нет, не отправляй'],
  ['ar', 'نعم، أرسلها', 'لا'],
  ['fr', "Oui, d'accord", "Non, n'envoie pas"],
  ['pt', 'Sim, pode enviar', 'Não, cancela'],
  ['de', 'Ja, bitte senden', 'Nein, nicht senden'],
  ['it', 'Sì, va bene', 'No, annulla'],
  ['pl', 'Tak, wyślij', 'Nie wysyłaj'],
] as const)('in %s', (language, affirmation, refusal) => {
  it('reads a yes', () => {
    expect(parseConfirmation(affirmation, language)).toBe(true);
  });

  it('reads a no', () => {
    expect(parseConfirmation(refusal, language)).toBe(false);
  });
});

it.each(['', 'please', 'no lug nuts were missing', 'yes but say ten minutes'])(
  'reads no answer in %j',
  (text) => {
    expect(parseConfirmation(text, 'en')).toBeNull();
  },
);
