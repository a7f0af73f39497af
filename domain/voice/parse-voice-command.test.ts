import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LANGUAGES, type Language } from '@/domain/common/languages';

import { parseVoiceCommand } from './parse-voice-command';

const PLAIN_TYPES = ['call_customer', 'whats_next', 'start', 'pause', 'complete'];

interface Examples {
  /** In the order of PLAIN_TYPES. */
  plain: string[];
  negated: string;
  message: [command: string, text: string];
  log: [command: string, note: string, taskLabel: string];
}

const EXAMPLES: Record<Language, Examples> = {
  en: {
    plain: [
      'Call the customer',
      "What's next?",
      'Start the job',
      'Pause',
      'Mark the job as complete',
    ],
    negated: "Don't complete",
    message: ['Tell the customer that ', "I can't find the gate"],
    log: ['Log work done: ', 'rotated the tires', 'Rotate tires'],
  },
  es: {
    plain: ['Llama al cliente', '¿Qué sigue?', 'Empezar el trabajo', 'Pausa', 'Ya terminé'],
    negated: 'No termines el trabajo',
    message: ['Dile al cliente que ', 'llego en 10 minutos'],
    log: ['Registrar trabajo hecho: ', 'cambié el aceite', 'Cambiar aceite'],
  },
  zh: {
    plain: ['给客户打电话', '下一单是什么', '开始工作', '暂停一下', '工作完成了'],
    negated: '不要完成',
    message: ['给客户发消息说', '我十分钟后到'],
    log: ['记录工作：', '换了机油', '更换机油'],
  },
  vi: {
    plain: [
      'Gọi cho khách hàng',
      'Việc tiếp theo là gì',
      'Bắt đầu công việc',
      'Tạm dừng',
      'Xong rồi',
    ],
    negated: 'Đừng hoàn thành',
    message: ['Nhắn tin cho khách là ', 'tôi sắp tới'],
    log: ['Ghi lại: ', 'đã thay nhớt', 'Thay nhớt'],
  },
  ko: {
    plain: ['고객에게 전화해 줘', '다음 작업은 뭐야', '작업 시작', '일시 정지', '작업 완료'],
    negated: '완료하지 마',
    message: ['고객에게 문자 ', '10분 뒤 도착합니다'],
    log: ['작업 기록: ', '타이어를 교체했습니다', '타이어 교체'],
  },
  ru: {
    plain: [
      'Позвони клиенту',
      'Что дальше?',
      'Начать работу',
      'Поставь на паузу',
      'Завершить заказ',
    ],
    negated: 'Не завершай',
    message: ['Напиши клиенту, что ', 'я опоздаю'],
    log: ['Запиши: ', 'заменил масло', 'Замена масла'],
  },
  ar: {
    plain: ['اتصل بالعميل', 'ما التالي؟', 'ابدأ العمل', 'إيقاف مؤقت', 'إنهاء المهمة'],
    negated: 'لم أكمل العمل',
    message: ['أرسل رسالة للعميل ', 'سأصل قريبا'],
    log: ['سجل العمل المنجز: ', 'تم تغيير الزيت', 'تغيير الزيت'],
  },
  fr: {
    plain: [
      'Appelle le client',
      "C'est quoi la suite ?",
      "Démarrer l'intervention",
      'Mets en pause',
      "J'ai terminé",
    ],
    negated: 'Ne termine pas',
    message: ['Dis au client que ', "j'arrive"],
    log: ['Note : ', 'roues équilibrées', 'Équilibrer les roues'],
  },
  pt: {
    plain: [
      'Ligar para o cliente',
      'Qual é o próximo?',
      'Começar o serviço',
      'Pausar',
      'Concluir o serviço',
    ],
    negated: 'Não concluir',
    message: ['Avise o cliente que ', 'estou chegando'],
    log: ['Anotar: ', 'balanceei as rodas', 'Balancear rodas'],
  },
  de: {
    plain: [
      'Ruf den Kunden an',
      'Was kommt als Nächstes?',
      'Auftrag starten',
      'Pause machen',
      'Auftrag abschließen',
    ],
    negated: 'Auftrag nicht abschließen',
    message: ['Nachricht an den Kunden: ', 'Bin gleich da'],
    log: ['Notiere: ', 'Reifen montiert', 'Reifen montieren'],
  },
  it: {
    plain: [
      'Chiama il cliente',
      'Qual è il prossimo lavoro?',
      'Inizia il lavoro',
      'Metti in pausa',
      'Ho finito',
    ],
    negated: 'Non completare',
    message: ['Scrivi al cliente che ', 'sto arrivando'],
    log: ['Registra lavoro svolto: ', "cambiato l'olio", 'Cambio olio'],
  },
  pl: {
    plain: [
      'Zadzwoń do klienta',
      'Co dalej?',
      'Rozpocznij zlecenie',
      'Wstrzymaj',
      'Zakończ zlecenie',
    ],
    negated: 'Jeszcze nie skończyłem',
    message: ['Napisz do klienta, że ', 'już jadę'],
    log: ['Zapisz: ', 'wymieniłem olej', 'Wymienić olej'],
  },
};

describe.each(LANGUAGES)('parseVoiceCommand in %s', (language) => {
  const { plain, negated, message, log } = EXAMPLES[language];

  it('recognizes the commands that take no text', () => {
    expect(plain.map((text) => parseVoiceCommand(text, language, []).type)).toEqual(PLAIN_TYPES);
  });

  it('rejects a negated command', () => {
    expect(parseVoiceCommand(negated, language, [])).toEqual({ type: 'unknown' });
  });

  it('returns the message text as spoken', () => {
    const [command, text] = message;
    expect(parseVoiceCommand(command + text, language, [])).toEqual({
      type: 'message_customer',
      text,
    });
  });

  it('returns the note as spoken with the task that it names', () => {
    const [command, note, taskLabel] = log;
    expect(parseVoiceCommand(command + note, language, ['Reset TPMS', taskLabel])).toEqual({
      type: 'log_work',
      note,
      taskIndexes: [1],
    });
  });
});

describe('parseVoiceCommand', () => {
  it.each([
    '',
    'nice weather',
    'finished the front tires',
    "the car won't start",
    "don't text the customer",
    'call the parts store',
  ])('returns unknown for %j', (text) => {
    expect(parseVoiceCommand(text, 'en', [])).toEqual({ type: 'unknown' });
  });

  it('returns null text for a message without dictation', () => {
    expect(parseVoiceCommand('Message the customer', 'en', [])).toEqual({
      type: 'message_customer',
      text: null,
    });
  });

  it('treats a command word inside dictation as content', () => {
    expect(parseVoiceCommand('Text the customer the job is complete', 'en', [])).toEqual({
      type: 'message_customer',
      text: 'the job is complete',
    });
  });

  it('reads Korean dictation that precedes the verb', () => {
    expect(parseVoiceCommand('타이어 교체 완료 기록해 줘', 'ko', ['타이어 교체'])).toEqual({
      type: 'log_work',
      note: '타이어 교체 완료',
      taskIndexes: [0],
    });
  });

  it.each([
    ['ko', '고객에게 문자 보내지 마'],
    ['de', 'Schreib dem Kunden nicht'],
  ] as const)('rejects a trailing negation in %s', (language, text) => {
    expect(parseVoiceCommand(text, language, [])).toEqual({ type: 'unknown' });
  });

  it('never alters a dictated note', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (middle) => {
        const note = `a${middle}z`;
        expect(parseVoiceCommand(`Log work done: ${note}`, 'en', [])).toMatchObject({ note });
      }),
    );
  });
});
