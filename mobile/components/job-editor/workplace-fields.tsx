import { formatCompanyLocation } from '@hirebell/contracts/companies';
import { EMPLOYMENT_TYPE_LABELS, employmentTypeSchema } from '@hirebell/contracts/jobs';
import { parseLocation } from '@hirebell/contracts/location';
import { useController, useWatch } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/app-chip';
import { FieldFrame } from '@/components/ui/field-frame';
import { GlobeIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useMembership } from '@/context/session-provider';

import { JobTextField } from './auto-height-field';
import type { JobFormControl } from './use-job-form';

const TYPE_OPTIONS = employmentTypeSchema.options.map((value) => ({ value, label: EMPLOYMENT_TYPE_LABELS[value] }));

export function WorkplaceFields({ control }: { control: JobFormControl }) {
  const { company } = useMembership();
  const locality = parseLocation(useWatch({ control, name: 'location' }), company);
  const countrySuffix = locality.country === company.country ? '' : `, ${locality.country}`;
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
        helperText={
          locality.city
            ? `Boards will list it in ${formatCompanyLocation(locality)}${countrySuffix}.`
            : 'Add a city, so that people nearby find it.'
        }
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
