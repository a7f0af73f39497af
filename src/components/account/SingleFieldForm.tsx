import { useState, type ReactNode } from 'react';
import { hasErrorCode } from '@/domain/common/domain-error';
import { useAction } from '@/src/hooks/useAction';
import { ErrorAlert } from '../ui/Alert';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { TextField, type TextFieldProps } from '../ui/TextField';

const INPUT_ERROR_CODES = ['common.errors.inputInvalid', 'common.errors.inputTooLarge'] as const;

interface SingleFieldFormProps extends TextFieldProps {
  initialText?: string;
  /** Shown under the field if the call's input schema rejects the text. */
  invalidMessage: string;
  submitLabel: string;
  submitIcon: IconName;
  onSubmit: (text: string) => Promise<unknown>;
}

/** A form that only the server validates, which keeps zod and phone metadata out of sign-in. */
export function SingleFieldForm({
  initialText = '',
  invalidMessage,
  submitLabel,
  submitIcon,
  onSubmit,
  onChangeText,
  ...fieldProps
}: SingleFieldFormProps): ReactNode {
  const [text, setText] = useState(initialText);
  const submit = useAction(() => onSubmit(text.trim()));
  const isInvalid = INPUT_ERROR_CODES.some((code) => hasErrorCode(submit.error, code));

  function changeText(newText: string): void {
    setText(newText);
    submit.clearError();
    onChangeText?.(newText);
  }

  return (
    <>
      <TextField
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submit.run}
        error={isInvalid ? invalidMessage : undefined}
        autoFocus
        {...fieldProps}
      />
      {!isInvalid && <ErrorAlert error={submit.error} />}
      <Button
        label={submitLabel}
        icon={submitIcon}
        isPending={submit.isPending}
        onPress={submit.run}
      />
    </>
  );
}
