/** A range of UTF-16 offsets in a text. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}
