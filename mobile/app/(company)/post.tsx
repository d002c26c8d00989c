import {
  COMMON_TEMPLATES,
  searchTemplates,
  TEMPLATE_CATEGORIES,
  type TemplateCategoryName,
} from '@hirebell/contracts/templates/catalog';
import { normalizeSearchText } from '@hirebell/contracts/text';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';

import { CategoryTiles } from '@/components/job-editor/category-tiles';
import type { DraftOrigin } from '@/components/job-editor/use-editor-job';
import { StepHeader } from '@/components/navigation/headers';
import { AppText } from '@/components/ui/app-text';
import { ClockCounterClockwiseIcon, NotePencilIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { PageHeading } from '@/components/ui/page-heading';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { RECENT_JOB_COUNT, usePastJobs } from '@/hooks/use-past-jobs';

function openEditor(origin: DraftOrigin): void {
  router.push({ pathname: '/jobs/[jobId]/edit', params: { jobId: randomUUID(), ...origin } });
}

function listTemplateGroups(query: string, categoryName?: TemplateCategoryName) {
  if (query) return [{ name: 'Ready-made ads', templates: searchTemplates(query) }];
  if (categoryName) return TEMPLATE_CATEGORIES.flatMap(({ name, groups }) => (name === categoryName ? groups : []));
  return [{ name: 'Common roles', templates: COMMON_TEMPLATES }];
}

export default function RoleStepRoute() {
  const [searchText, setSearchText] = useState('');
  const [categoryName, setCategoryName] = useState<TemplateCategoryName>();
  const allPastJobs = usePastJobs();
  const query = normalizeSearchText(searchText);
  const isFiltered = query !== '' || categoryName !== undefined;

  const pastJobs = query
    ? allPastJobs.filter(({ title }) => normalizeSearchText(title).includes(query))
    : allPastJobs.slice(0, categoryName ? 0 : RECENT_JOB_COUNT);
  const groups = listTemplateGroups(query, categoryName).filter(({ templates }) => templates.length > 0);

  const blankAdGroup = (
    <ListGroup>
      <ListRow
        icon={NotePencilIcon}
        label={query ? `Write your own ad for “${searchText.trim()}”` : 'Start with a blank ad'}
        onPress={() => openEditor({ start: 'blank', ...(query && { source: searchText.trim() }) })}
      />
    </ListGroup>
  );

  return (
    <Screen header={<StepHeader step={1} fallbackHref="/" />}>
      <PageHeading title="Who are you hiring?" subtitle="Pick a role and we’ll write the first draft." />
      <SearchField label="Search roles" value={searchText} onChangeText={setSearchText} />
      {query === '' && <CategoryTiles value={categoryName} onChange={setCategoryName} />}
      {!isFiltered && blankAdGroup}
      {pastJobs.length > 0 && (
        <ListGroup caption="Your past jobs">
          {pastJobs.map(({ id, title, location }) => (
            <ListRow
              key={id}
              icon={ClockCounterClockwiseIcon}
              tone="neutral"
              label={title}
              description={location}
              onPress={() => openEditor({ start: 'copy', source: id })}
            />
          ))}
        </ListGroup>
      )}
      {groups.map(({ name, templates }) => (
        <ListGroup key={name} caption={name}>
          {templates.map(({ title }) => (
            <ListRow key={title} label={title} onPress={() => openEditor({ start: 'template', source: title })} />
          ))}
        </ListGroup>
      ))}
      {groups.length === 0 && <AppText color="onSurfaceVariant">We have no ready-made ad for that role.</AppText>}
      {isFiltered && blankAdGroup}
    </Screen>
  );
}
