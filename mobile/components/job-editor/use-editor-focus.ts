import type { JobInput, JobInputName } from '@hirebell/contracts/job-input';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useStableCallback } from '@/hooks/use-stable-callback';
import type { TextSelection } from '@/lib/platform/long-text-input';

export type FieldSelection = TextSelection & { questionIndex?: number };

export type EditorSheetName = 'location' | 'schedule' | 'benefits' | 'questions' | 'preview' | 'discard';

export const SHEETS_BY_FIELD: Partial<Record<JobInputName, EditorSheetName>> = {
  location: 'location',
  isTownConfirmed: 'location',
  remote: 'location',
  employmentType: 'schedule',
  schedule: 'schedule',
  benefits: 'benefits',
  screeningQuestions: 'questions',
};

/** The editor's open sheet, and the way to any field, whether it is on the screen or in a sheet. */
export function useEditorFocus(form: UseFormReturn<JobInput>, initialSheetName?: EditorSheetName) {
  const [sheetName, setSheetName] = useState(initialSheetName);
  const [selections, setSelections] = useState<Partial<Record<JobInputName, FieldSelection>>>({});

  const focusField = useStableCallback((name: JobInputName, selection?: FieldSelection) => {
    // A copy makes the field select the same range again.
    setSelections({ [name]: selection && { ...selection } });
    setSheetName(SHEETS_BY_FIELD[name]);
    form.setFocus(name === 'payPeriod' || name === 'extraPay' ? 'payMin' : name);
  });

  const closeSheet = useStableCallback(() => {
    setSheetName(undefined);
    setSelections({});
  });

  return { sheetName, selections, setSheetName, closeSheet, focusField };
}
