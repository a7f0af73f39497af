import { expect } from '@playwright/test';

/** Runs in the page: replaces the browser's recognizer and synthesizer with scripted ones. */
function installScriptedSpeech({ isDenied }) {
  const state = { activeRecognition: null, spokenTexts: [] };
  window.scriptedSpeech = state;

  window.SpeechRecognition = window.webkitSpeechRecognition = class extends EventTarget {
    emitEvent(type, fields) {
      this.dispatchEvent(Object.assign(new Event(type), fields));
    }
    start() {
      state.activeRecognition = this;
      if (!isDenied) return;
      this.emitEvent('error', { error: 'not-allowed' });
      this.stop();
    }
    stop() {
      state.activeRecognition = null;
      this.emitEvent('end');
    }
    abort() {
      this.stop();
    }
  };
  window.speechSynthesis.speak = ({ text }) => state.spokenTexts.push(text);
}

/** Scripts speech on `page`, also after a reload. `isDenied` refuses the microphone. */
export async function scriptSpeech(page, { isDenied = false } = {}) {
  await page.addInitScript(installScriptedSpeech, { isDenied });
  await page.evaluate(installScriptedSpeech, { isDenied });
}

/** Holds the microphone button, says `transcript` and lets go. Call `scriptSpeech` first. */
export async function speakText(page, transcript, buttonName = 'Hold to speak') {
  await page.getByRole('button', { name: buttonName, exact: true }).last().hover();
  await page.mouse.down();
  await page.waitForFunction(() => window.scriptedSpeech.activeRecognition !== null);
  await page.evaluate((text) => {
    const result = Object.assign([{ transcript: text, confidence: 1 }], { isFinal: true });
    window.scriptedSpeech.activeRecognition.emitEvent('result', {
      resultIndex: 0,
      results: [result],
    });
  }, transcript);
  await page.mouse.up();
  await page.waitForFunction(() => window.scriptedSpeech.activeRecognition === null);
}

export async function expectReadAloud(page, pattern) {
  await expect
    .poll(() => page.evaluate(() => window.scriptedSpeech.spokenTexts.at(-1) ?? ''))
    .toMatch(pattern);
}
