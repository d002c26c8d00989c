import { formatCompanyLocation } from '@hirebell/contracts/companies';
import { EMPLOYMENT_TYPE_LABELS, employmentTypeSchema } from '@hirebell/contracts/jobs';
import { useController, useWatch } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/app-chip';
import { FieldFrame } from '@/components/ui/field-frame';
import { GlobeIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useMembership } from '@/context/session-provider';
import { useResolvedLocation } from '@/hooks/use-resolved-location';

import { JobTextField } from './auto-height-field';
import type { JobFormControl } from './use-job-form';

const TYPE_OPTIONS = employmentTypeSchema.options.map((value) => ({ value, label: EMPLOYMENT_TYPE_LABELS[value] }));

function useLocationHint(location: string): string {
  const { company } = useMembership();
  const locality = useResolvedLocation(location);
  if (!locality) return 'Boards will list it in the city you name.';
  if (!locality.city) return 'Add a city, so that people nearby find it.';
  const countrySuffix = locality.country === company.country ? '' : `, ${locality.country}`;
  return `Boards will list it in ${formatCompanyLocation(locality)}${countrySuffix}.`;
}

export function WorkplaceFields({ control }: { control: JobFormControl }) {
  const locationHint = useLocationHint(useWatch({ control, name: 'location' }));
  const { value: isRemote, onChange: setRemote } = useController({ control, name: 'remote' }).field;
  const { value: employmentType, onChange: setEmploymentType } = useController({
    control,
    name: 'employmentType',
  }).field;

  return (
    <Section title="Type and location">
      <FieldFrame label="Employment type">
        <ChipGroup label="Employment type" options={TYPE_OPTIONS} value={employmentType} onChange={setEmploymentType} />
      </FieldFrame>
      <JobTextField
        control={control}
        name="location"
        label="Location"
        autoCapitalize="words"
        helperText={locationHint}
      />
      <ListGroup>
        <SwitchRow
          icon={GlobeIcon}
          label="Remote"
          description="The job can be done from home"
          checked={isRemote}
          onChange={setRemote}
        />
      </ListGroup>
    </Section>
  );
}
