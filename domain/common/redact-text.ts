const EMAIL_PATTERN = /[\w.+%-]{1,64}(@|%40)[\w-]{1,63}(\.[\w-]{1,63})+/g;
const LONG_NUMBER_PATTERN = /\+?\(?\b\d(?:[ ().-]{0,2}\d){5,}\b/g;

/** Removes email addresses, phone numbers and one-time codes from text bound for a log. */
export function redactText(text: string): string {
  return text.replace(EMAIL_PATTERN, '[redacted]').replace(LONG_NUMBER_PATTERN, '[redacted]');
}
