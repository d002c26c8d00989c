import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { useDeclineOthersSheet } from '@/components/messages/decline-others';
import { ActionSheet } from '@/components/ui/action-sheet';
import { AppIconButton } from '@/components/ui/app-icon-button';
import { showErrorToast } from '@/components/ui/error-toast';
import {
  ChatTextIcon,
  ChecksIcon,
  CheckSquareIcon,
  DotsThreeIcon,
  ExportIcon,
  UserPlusIcon,
} from '@/components/ui/icons';
import { exportApplicants } from '@/lib/api/applicants';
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
  const { openDeclineSheet, declineSheet } = useDeclineOthersSheet(jobId);
  const markAllRead = useMarkAllRead(jobId, { enabled: false });
  const exportMutation = useMutation({
    mutationFn: () => exportApplicants(jobId, jobTitle),
    onError: showErrorToast,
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
            onPress: openDeclineSheet,
          },
          hasApplicants && {
            icon: ExportIcon,
            label: 'Export all as CSV',
            description: 'A spreadsheet with answers, ratings and notes',
            onPress: () => exportMutation.mutate(),
          },
        ]}
      />
      {declineSheet}
    </>
  );
}
