import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { DeclineOthersSheet } from '@/components/messages/decline-others';
import { ActionSheet } from '@/components/ui/action-sheet';
import { AppIconButton } from '@/components/ui/app-icon-button';
import {
  ChatTextIcon,
  ChecksIcon,
  CheckSquareIcon,
  DotsThreeIcon,
  ExportIcon,
  UserPlusIcon,
} from '@/components/ui/icons';
import { showToast } from '@/components/ui/toast';
import { useSheetItem } from '@/hooks/use-sheet-item';
import { exportApplicants } from '@/lib/api/applicants';
import { getErrorText } from '@/lib/api/error-text';
import { useMarkAllRead } from '@/lib/applicants/queued-changes';

interface ApplicantListMenuProps {
  jobId: string;
  jobTitle: string;
  hasApplicants: boolean;
  unreadCount?: number;
  onSelect(): void;
}

export function ApplicantListMenu({
  jobId,
  jobTitle,
  hasApplicants,
  unreadCount = 0,
  onSelect,
}: ApplicantListMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { item: declineOpenCount = 0, ...declineSheet } = useSheetItem<number>();
  const markAllRead = useMarkAllRead(jobId, { enabled: false });
  const exportMutation = useMutation({
    mutationFn: () => exportApplicants(jobId, jobTitle),
    onError: (error) => showToast(getErrorText(error)),
  });

  return (
    <>
      <AppIconButton
        icon={DotsThreeIcon}
        label="More actions"
        color="onSurface"
        loading={exportMutation.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title="Applicants"
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          hasApplicants && {
            icon: CheckSquareIcon,
            label: 'Select applicants',
            description: 'Change the stage of several, or message them',
            onPress: onSelect,
          },
          unreadCount > 0 && {
            icon: ChecksIcon,
            label: 'Mark all as read',
            description: 'Just for you, not for your team',
            onPress: () => void markAllRead(),
          },
          {
            icon: UserPlusIcon,
            label: 'Add a walk-in',
            description: 'Someone who applied in person or by phone',
            onPress: () => router.push(`/jobs/${jobId}/add-applicant`),
          },
          hasApplicants && {
            icon: ChatTextIcon,
            label: 'Tell the others',
            description: 'Job filled? Let everyone still waiting know',
            onPress: () => declineSheet.openSheet(declineOpenCount + 1),
          },
          hasApplicants && {
            icon: ExportIcon,
            label: 'Export all as CSV',
            description: 'A spreadsheet with answers, ratings and notes',
            onPress: () => exportMutation.mutate(),
          },
        ]}
      />
      {declineOpenCount > 0 && <DeclineOthersSheet key={declineOpenCount} {...declineSheet.sheetProps} jobId={jobId} />}
    </>
  );
}
