import { router } from 'expo-router';
import { useState } from 'react';

import { AdRefusalSheet } from '@/components/moderation/ad-refusal-sheet';
import { AppButton, type AppButtonProps } from '@/components/ui/app-button';
import { Notice } from '@/components/ui/notice';
import { findExceededQuota } from '@/lib/api/error-text';
import { hasErrorCode } from '@/lib/api/http-error';

/** Says why a checkout was refused, and offers what lifts the refusal. */
export function CheckoutError({ jobId, error, text }: { jobId: string; error: unknown; text: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(true);

  function findRemedy(): AppButtonProps | undefined {
    if (hasErrorCode(error, 'ad_needs_review')) return { label: 'See why', onPress: () => setIsSheetOpen(true) };
    const liftedBy = findExceededQuota(error)?.liftedBy;
    if (liftedBy === 'email_verification')
      return { label: 'Confirm your email', onPress: () => router.push('/verify-email') };
    if (liftedBy || hasErrorCode(error, 'company_suspended', 'job_removed'))
      return { label: 'Contact support', onPress: () => router.push(`/support?jobId=${jobId}`) };
    return undefined;
  }
  const remedy = findRemedy();

  return (
    <>
      <Notice tone="error" text={text}>
        {remedy && <AppButton compact variant="inverse" {...remedy} />}
      </Notice>
      {hasErrorCode(error, 'ad_needs_review') && (
        <AdRefusalSheet
          jobId={jobId}
          details={error.details}
          visible={isSheetOpen}
          onEdit={() => router.dismissTo(`/jobs/${jobId}/edit`)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
