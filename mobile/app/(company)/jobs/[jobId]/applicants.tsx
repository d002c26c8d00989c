import { MAX_SEARCH_LENGTH, type ApplicantCriteria, type ApplicantSummary } from '@hirebell/contracts/applicants';
import { formatElapsedTime } from '@hirebell/contracts/dates';
import { isRequirement } from '@hirebell/contracts/screening';
import { truncateText } from '@hirebell/contracts/text';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, type FlatList } from 'react-native';

import { ApplicantRow } from '@/components/applicants/applicant-row';
import { FilterButton, FilterSummary } from '@/components/applicants/filter-controls';
import { EmptyStageState, NoApplicantsState, NoMatchesState } from '@/components/applicants/list-empty-states';
import { ApplicantListMenu } from '@/components/applicants/list-menu';
import { SelectionActions } from '@/components/applicants/selection-actions';
import { StageTabs } from '@/components/applicants/stage-tabs';
import { useApplicantList } from '@/components/applicants/use-applicant-list';
import { useApplicantSelection } from '@/components/applicants/use-applicant-selection';
import { describeRowInterview } from '@/components/interviews/interview-status';
import { NavigationHeader } from '@/components/navigation/headers';
import { AppButton } from '@/components/ui/app-button';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SkeletonCards } from '@/components/ui/skeleton';
import { useMembership } from '@/context/session-provider';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useJob } from '@/hooks/use-job';
import { useJobLabel } from '@/hooks/use-job-label';
import { useRefresh } from '@/hooks/use-refresh';
import { useServerTime } from '@/hooks/use-server-time';
import {
  CLEARED_FILTERS,
  DEFAULT_CRITERIA,
  formatCriteriaParams,
  parseCriteriaParams,
} from '@/lib/applicants/criteria';
import { spacing } from '@/lib/theme/metrics';

function changeCriteria(changes: Partial<ApplicantCriteria>): void {
  router.setParams(formatCriteriaParams(changes));
}

export default function ApplicantListRoute() {
  const params = useLocalSearchParams<{ jobId: string }>();
  const { jobId } = params;
  const { timeZone } = useMembership().company;
  const now = useServerTime();
  const { job } = useJob(jobId);
  const getJobLabel = useJobLabel();

  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(truncateText(searchText.trim(), MAX_SEARCH_LENGTH)) || undefined;
  const criteria = { ...parseCriteriaParams(params), search };
  const list = useApplicantList(jobId, criteria);
  const selection = useApplicantSelection(list);
  const refresh = useRefresh(list.refetchList);
  const hasApplicants = Boolean(list.counts?.total ?? job?.applicantCount) || list.applicants.length > 0;
  const selectedCount = selection.applicants.length;
  const { isAllSelected } = selection;
  const questions = job?.screeningQuestions ?? [];
  const filterProps = {
    criteria,
    counts: list.counts,
    hasRequirements: questions.some(isRequirement),
    onChange: changeCriteria,
    onReset: () => changeCriteria({ ...CLEARED_FILTERS, ...DEFAULT_CRITERIA, stage: criteria.stage }),
  };

  const criteriaKey = JSON.stringify(criteria);
  const listRef = useRef<FlatList<ApplicantSummary>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [criteriaKey]);

  function clearFilters(): void {
    setSearchText('');
    changeCriteria(CLEARED_FILTERS);
  }

  function openApplicant(applicantId: string): void {
    router.push({
      pathname: '/applicants/[applicantId]',
      params: { ...formatCriteriaParams(criteria), applicantId, jobId },
    });
  }

  function renderEmptyState() {
    if (list.isAwaitingResults) return <SkeletonCards />;
    if (!hasApplicants) return <NoApplicantsState job={job} />;
    const { stage } = criteria;
    if (stage && !search && list.counts?.stages[stage] === 0)
      return <EmptyStageState stage={stage} onClear={clearFilters} />;
    return <NoMatchesState onClear={clearFilters} />;
  }

  const headerActions = selection.isActive ? (
    <AppButton
      compact
      variant="text"
      label={isAllSelected ? 'None' : 'All'}
      aria-label={isAllSelected ? 'Select none' : 'Select all'}
      onPress={isAllSelected ? selection.selectNone : selection.selectAll}
    />
  ) : (
    <>
      <RefreshButton {...refresh} />
      <ApplicantListMenu
        {...{ jobId, hasApplicants }}
        jobTitle={job?.title ?? 'Job'}
        unreadCount={list.counts?.unread}
        onSelect={selection.selectNone}
      />
    </>
  );

  const header = (
    <NavigationHeader
      title={selection.isActive ? `${selectedCount} selected` : 'Applicants'}
      subtitle={job && getJobLabel(jobId, job.title)}
      fallbackHref={`/jobs/${jobId}`}
      onBack={selection.isActive ? selection.endSelection : undefined}
      actions={(job !== undefined || hasApplicants) && headerActions}
    >
      {hasApplicants && (
        <>
          <Row align="stretch">
            <Column fill>
              <SearchField label="Name or keyword" value={searchText} onChangeText={setSearchText} />
            </Column>
            <FilterButton {...filterProps} />
          </Row>
          <StageTabs counts={list.counts} value={criteria.stage} onChange={(stage) => changeCriteria({ stage })} />
        </>
      )}
    </NavigationHeader>
  );

  const listHeader = hasApplicants ? (
    <>
      <FilterSummary {...filterProps} />
      {list.offlineText !== undefined && (
        <Column style={styles.notice}>
          <Notice tone="info" text={list.offlineText} />
        </Column>
      )}
    </>
  ) : null;

  return (
    <Screen header={header} scrollable={false}>
      <PagedList
        {...refresh}
        ref={listRef}
        query={list.query}
        data={list.applicants}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={listHeader}
        emptyState={renderEmptyState()}
        renderItem={({ item }) => (
          <ApplicantRow
            applicant={item}
            appliedText={formatElapsedTime(item.appliedAt, now, timeZone)}
            questions={questions}
            interview={describeRowInterview(item, now, timeZone)}
            isSelected={selection.isSelected(item.id)}
            onOpen={openApplicant}
            onToggle={selection.toggleApplicant}
          />
        )}
      />
      <SelectionActions jobId={jobId} selection={selection} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.lg },
});
