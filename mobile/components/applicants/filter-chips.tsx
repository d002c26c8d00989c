import {
  applicantSortSchema,
  MAX_STARS,
  type ApplicantCounts,
  type ApplicantCriteria,
  type ApplicantSort,
} from '@hirebell/contracts/applicants';
import { formatCount, formatInteger } from '@hirebell/contracts/text';
import { useState } from 'react';

import { AppChip } from '@/components/ui/app-chip';
import { ArrowsDownUpIcon, CaretDownIcon } from '@/components/ui/icons';
import { OptionSheet } from '@/components/ui/option-sheet';
import { ScrollingRow } from '@/components/ui/scrolling-row';

const SORT_LABELS: Record<ApplicantSort, string> = {
  newest: 'Newest',
  oldest: 'Oldest',
  rating: 'Top rated',
  name: 'Name A–Z',
};
const APPLICANT_SORT_OPTIONS = applicantSortSchema.options.map((value) => ({ value, label: SORT_LABELS[value] }));

function formatMinRating(minRating: number): string {
  return minRating === MAX_STARS ? `${MAX_STARS} stars` : `${minRating}+ stars`;
}

const MIN_RATING_OPTIONS = [
  { value: undefined, label: 'Any rating' },
  ...[5, 4, 3, 2, 1].map((value) => ({ value, label: formatMinRating(value) })),
];

interface ApplicantFilterChipsProps {
  criteria: ApplicantCriteria;
  counts: ApplicantCounts | undefined;
  onChange(changes: Partial<ApplicantCriteria>): void;
}

export function ApplicantFilterChips({ criteria, counts, onChange }: ApplicantFilterChipsProps) {
  const { sort, unread, minRating, sourceBoardId, hasCoverLetter } = criteria;
  const [openSheet, setOpenSheet] = useState<'sort' | 'rating' | 'source'>();
  const closeSheet = () => setOpenSheet(undefined);
  const sources = counts?.sources ?? [];

  return (
    <>
      <ScrollingRow>
        <AppChip icon={ArrowsDownUpIcon} label={SORT_LABELS[sort]} onPress={() => setOpenSheet('sort')} />
        <AppChip
          role="checkbox"
          label={counts?.unread ? `Unread (${formatInteger(counts.unread)})` : 'Unread'}
          selected={unread}
          onPress={() => onChange({ unread: !unread || undefined })}
        />
        <AppChip
          label={minRating ? formatMinRating(minRating) : 'Rating'}
          selected={Boolean(minRating)}
          trailingIcon={CaretDownIcon}
          onPress={() => setOpenSheet('rating')}
        />
        <AppChip
          label={sources.find(({ id }) => id === sourceBoardId)?.name ?? 'Source'}
          selected={Boolean(sourceBoardId)}
          trailingIcon={CaretDownIcon}
          onPress={() => setOpenSheet('source')}
        />
        <AppChip
          role="checkbox"
          label="Cover letter"
          selected={hasCoverLetter}
          onPress={() => onChange({ hasCoverLetter: !hasCoverLetter || undefined })}
        />
      </ScrollingRow>
      <OptionSheet
        title="Sort by"
        visible={openSheet === 'sort'}
        options={APPLICANT_SORT_OPTIONS}
        value={sort}
        onChange={(value) => onChange({ sort: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        title="Team average"
        visible={openSheet === 'rating'}
        options={MIN_RATING_OPTIONS}
        value={minRating}
        onChange={(value) => onChange({ minRating: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        title="Source"
        visible={openSheet === 'source'}
        options={[
          { value: undefined, label: 'Any source' },
          ...sources.map(({ id, name, count }) => ({
            value: id,
            label: name,
            description: formatCount(count, 'applicant'),
          })),
        ]}
        value={sourceBoardId}
        onChange={(value) => onChange({ sourceBoardId: value })}
        onClose={closeSheet}
      />
    </>
  );
}
