import { getFlyerFileName } from '@hirebell/contracts/file-names';
import type { Job } from '@hirebell/contracts/jobs';
import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/ui/toast';
import { getErrorText } from '@/lib/api/error-text';
import { downloadFile } from '@/lib/platform/download';

const FLYER_ERROR_TEXTS = { job_not_live: 'This ad isn’t live, so there’s no flyer to print.' };

/** Downloads the job's PDF flyer. A failure is shown as a toast. */
export function useFlyerDownload(job: Pick<Job, 'id' | 'title'>) {
  return useMutation({
    mutationFn: (isBilingual: boolean | void) =>
      downloadFile({
        url: `/jobs/${job.id}/flyer.pdf${isBilingual ? '?bilingual=true' : ''}`,
        fileName: getFlyerFileName(job.title),
        mimeType: 'application/pdf',
      }),
    onError: (error) => showToast(getErrorText(error, FLYER_ERROR_TEXTS)),
  });
}
