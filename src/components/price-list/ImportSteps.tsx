import { useState, type ReactNode } from 'react';
import type { ImportChoices } from '@/domain/price-list/import-choices';
import { getImportFormValues, importFormSchema } from '@/domain/price-list/import-form';
import type { ImportPlan } from '@/domain/price-list/import-plan';
import type { PriceListFile } from '@/src/api/price-list';
import { useZodForm } from '@/src/hooks/useZodForm';
import { ImportChoicesStep } from './ImportChoicesStep';
import { ImportPreviewStep } from './ImportPreviewStep';

interface ImportStepsProps {
  file: PriceListFile;
  onBack: () => void;
  onImported: () => void;
}

/** The steps after a file is chosen. They share one form, so that going back keeps its values. */
export function ImportSteps({ file, onBack, onImported }: ImportStepsProps): ReactNode {
  const form = useZodForm(importFormSchema, getImportFormValues(file.rememberedChoices ?? {}));
  const { isDirty } = form.formState;
  const [preview, setPreview] = useState<{ choices: ImportChoices; plan: ImportPlan } | null>(null);

  return preview ? (
    <ImportPreviewStep
      {...preview}
      layoutKey={file.layoutKey}
      hasUnsavedChoices={isDirty}
      onBack={() => setPreview(null)}
      onImported={onImported}
    />
  ) : (
    <ImportChoicesStep
      file={file}
      form={form}
      onBack={onBack}
      onPlanned={(choices, plan) => setPreview({ choices, plan })}
    />
  );
}
