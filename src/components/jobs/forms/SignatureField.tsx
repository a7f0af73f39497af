import { useRef, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { extendStroke, startStroke } from '@/domain/jobs/signature';
import { translateFieldError } from '@/src/i18n/validation-messages';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import type { AnswersControl } from './answer-fields-props';
import { DrawingSurface } from './DrawingSurface';
import { SignatureImage } from './SignatureImage';

interface SignatureFieldProps {
  control: AnswersControl;
  name: 'signature' | 'wheelLockSignature';
}

export function SignatureField({ control, name }: SignatureFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const label = t(`fitter.answers.${name}`);
  // Several points can arrive between two renders.
  const latestValue = useRef(field.value);

  function setSignature(value: string): void {
    latestValue.current = value;
    field.onChange(value);
  }

  return (
    <>
      <Field
        label={label}
        hint={t('fitter.forms.signHint')}
        error={translateFieldError(fieldState.error?.message)}
        className="max-w-lg"
      >
        <DrawingSurface
          onStrokeStart={(point) => setSignature(startStroke(latestValue.current, point))}
          onStrokeMove={(point) => setSignature(extendStroke(latestValue.current, point))}
        >
          <SignatureImage value={field.value} label={label} />
        </DrawingSurface>
      </Field>
      <Button
        label={t('fitter.forms.clearSignature')}
        icon="rotate-ccw"
        variant="secondary"
        size="small"
        className="self-start"
        isDisabled={field.value === ''}
        onPress={() => setSignature('')}
      />
    </>
  );
}
