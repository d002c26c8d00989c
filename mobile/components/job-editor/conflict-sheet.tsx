import { formatJobInput, includeLinkedNames, type JobInput, type JobInputName } from '@hirebell/contracts/job-input';
import type { Job } from '@hirebell/contracts/jobs';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { ChoiceRow } from '@/components/ui/choice-row';
import { Column } from '@/components/ui/layout';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { boardCatalogQuery } from '@/lib/api/boards';
import { createStylesHook } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/metrics';

import { FIELD_LABELS, formatFieldValue } from './field-text';

const MAX_EXPANDED_LENGTH = 300;

interface VersionChoiceProps {
  label: string;
  text: string;
  otherText: string;
  checked: boolean;
  onPress(): void;
}

/** Emphasizes the lines that the other version lacks. A long text starts with only those, so that both versions fit. */
function VersionChoice({ text, otherText, ...choiceProps }: VersionChoiceProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const otherLines = new Set(otherText.split('\n'));
  const lines = (text || '(empty)').split('\n');
  const ownLines = lines.filter((line) => !otherLines.has(line));
  const isCollapsed = !isExpanded && text.length > MAX_EXPANDED_LENGTH && ownLines.length < lines.length;

  return (
    <Column style={[styles.version, choiceProps.checked && styles.checkedVersion]}>
      <ChoiceRow {...choiceProps} role="radio" style={styles.choice} />
      <AppText selectable color="onSurfaceVariant" style={styles.text}>
        {(isCollapsed ? ownLines : lines).map((line, index) => {
          const lineText = index === 0 ? line : `\n${line}`;
          return otherLines.has(line) ? (
            lineText
          ) : (
            <AppText key={index} weight="semibold">
              {lineText}
            </AppText>
          );
        })}
        {isCollapsed && ownLines.length === 0 && 'Every line is also in the other version.'}
      </AppText>
      {isCollapsed && (
        <AppButton compact variant="text" label="Show the whole text" onPress={() => setIsExpanded(true)} />
      )}
    </Column>
  );
}

interface ConflictSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  names: JobInputName[];
  input: JobInput;
  serverJob: Job;
  /** Receives the fields in which the user chose the other version. */
  onResolve(discardedNames: JobInputName[]): void;
}

export function ConflictSheet({ names, input, serverJob, onResolve, ...sheetProps }: ConflictSheetProps) {
  const { data: boards } = useQuery(boardCatalogQuery);
  const [discardedNames, setDiscardedNames] = useState<JobInputName[]>([]);
  const serverInput = formatJobInput(serverJob);
  // The two amounts are one choice.
  const choiceNames = [...new Set(names.map((name) => (name === 'payMax' ? 'payMin' : name)))];

  return (
    <Sheet
      {...sheetProps}
      exclusive
      title="Choose what to keep"
      footer={<AppButton label="Keep selected" onPress={() => onResolve(includeLinkedNames(discardedNames))} />}
    >
      <AppText color="onSurfaceVariant">
        This ad was saved on another device while you were editing it here. The differences are in bold.
      </AppText>
      {choiceNames.map((name) => {
        const label = name === 'payMin' ? 'Pay' : FIELD_LABELS[name];
        const ownText = formatFieldValue(name, input, boards);
        const serverText = formatFieldValue(name, serverInput, boards);
        const otherNames = discardedNames.filter((discardedName) => discardedName !== name);
        return (
          <Column key={name} role="radiogroup" aria-label={label} gap="sm">
            <AppText variant="caption" color="onSurfaceVariant">
              {label}
            </AppText>
            <VersionChoice
              label="From this device"
              text={ownText}
              otherText={serverText}
              checked={!discardedNames.includes(name)}
              onPress={() => setDiscardedNames(otherNames)}
            />
            <VersionChoice
              label="From the other device"
              text={serverText}
              otherText={ownText}
              checked={discardedNames.includes(name)}
              onPress={() => setDiscardedNames([...otherNames, name])}
            />
          </Column>
        );
      })}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  version: { borderRadius: radii.button, borderWidth: 1, borderColor: colors.outlineVariant, overflow: 'hidden' },
  checkedVersion: { borderColor: colors.primary },
  choice: { minHeight: 48, backgroundColor: colors.background },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
