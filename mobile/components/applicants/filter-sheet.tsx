import { applicantSortSchema, type ApplicantCounts, type ApplicantCriteria } from '@hirebell/contracts/applicants';
import { formatInteger } from '@hirebell/contracts/text';
import { useState, type ReactNode } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { AppChip, ChipGroup } from '@/components/ui/app-chip';
import { AppText } from '@/components/ui/app-text';
import { CaretDownIcon } from '@/components/ui/icons';
import { Column, flexStyles, Row } from '@/components/ui/layout';
import { ListCaption } from '@/components/ui/list-group';
import { Sheet, type SheetProps } from '@/components/ui/sheet';

import { FLAG_LABELS, formatMinRating, SORT_LABELS } from './criteria-labels';

const RATING_OPTIONS = [undefined, 5, 4, 3, 2, 1].map((value) => ({
  value,
  label: value ? formatMinRating(value) : 'Any rating',
}));
const COLLAPSED_SOURCE_COUNT = 4;

export interface FilterProps {
  criteria: ApplicantCriteria;
  counts: ApplicantCounts | undefined;
  hasRequirements: boolean;
  onChange(changes: Partial<ApplicantCriteria>): void;
  onReset(): void;
}

function ChipSection({ title, role, children }: { title: string; role: 'group' | 'radiogroup'; children: ReactNode }) {
  return (
    <Column gap="sm">
      <ListCaption text={title} />
      <Row wrap role={role} aria-label={title}>
        {children}
      </Row>
    </Column>
  );
}

/** Each choice applies at once, so closing the sheet loses nothing. */
export function FilterSheet({
  criteria,
  counts,
  hasRequirements,
  onChange,
  onReset,
  ...sheetProps
}: FilterProps & Pick<SheetProps, 'visible' | 'onClose'>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const sources = counts?.sources ?? [];
  const isCollapsed = !isExpanded && sources.length > COLLAPSED_SOURCE_COUNT + 1;
  const shownSources = sources.filter(
    ({ id }, index) => !isCollapsed || index < COLLAPSED_SOURCE_COUNT || id === criteria.sourceBoardId,
  );

  const sortOptions = applicantSortSchema.options
    .filter((sort) => sort !== 'interview' || criteria.stage === 'interview')
    .map((value) => ({ value, label: SORT_LABELS[value] }));

  function renderSource(sourceBoardId: string | undefined, label: string) {
    return (
      <AppChip
        key={String(sourceBoardId)}
        role="radio"
        label={label}
        selected={criteria.sourceBoardId === sourceBoardId}
        onPress={() => onChange({ sourceBoardId })}
      />
    );
  }

  function renderFlag(name: keyof typeof FLAG_LABELS, count = 0) {
    return (
      <AppChip
        role="checkbox"
        label={count > 0 ? `${FLAG_LABELS[name]} (${formatInteger(count)})` : FLAG_LABELS[name]}
        selected={criteria[name]}
        onPress={() => onChange({ [name]: !criteria[name] || undefined })}
      />
    );
  }

  const footer = (
    <Row align="stretch">
      <AppButton variant="secondary" label="Reset" onPress={onReset} />
      <AppButton label="Show applicants" onPress={sheetProps.onClose} style={flexStyles.fill} />
    </Row>
  );

  return (
    <Sheet {...sheetProps} title="Filter and sort" footer={footer}>
      <Column gap="sm">
        <ChipSection title="Show only" role="group">
          {hasRequirements && renderFlag('meetsRequirements')}
          {renderFlag('unread', counts?.unread)}
          {renderFlag('hasCoverLetter')}
        </ChipSection>
        {hasRequirements && (
          <AppText variant="metadata" weight="regular" color="onSurfaceVariant">
            “Meets requirements” keeps people who didn’t answer.
          </AppText>
        )}
      </Column>
      <Column gap="sm">
        <ListCaption text="Sort by" />
        <ChipGroup
          label="Sort by"
          options={sortOptions}
          value={criteria.sort}
          onChange={(sort) => onChange({ sort })}
        />
      </Column>
      <Column gap="sm">
        <ListCaption text="Team average" />
        <ChipGroup
          label="Team average"
          columnCount={3}
          options={RATING_OPTIONS}
          value={criteria.minRating}
          onChange={(minRating) => onChange({ minRating })}
        />
      </Column>
      <ChipSection title="Source" role="radiogroup">
        {renderSource(undefined, 'Any source')}
        {shownSources.map(({ id, name, count }) => renderSource(id, `${name} (${formatInteger(count)})`))}
        {shownSources.length < sources.length && (
          <AppChip
            label={`${formatInteger(sources.length - shownSources.length)} more`}
            trailingIcon={CaretDownIcon}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipSection>
    </Sheet>
  );
}
