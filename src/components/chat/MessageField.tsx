import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../ui/TextField';

// One line is as high as the buttons beside it, and it grows to about five.
const INPUT_STYLE = { minHeight: 44, maxHeight: 132, paddingTop: 9, paddingBottom: 9 };

/** The text input of a composer's row. */
export function MessageField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      placeholder={props.label}
      isLabelHidden
      multiline
      style={INPUT_STYLE}
      className="flex-1"
      {...props}
    />
  );
}
