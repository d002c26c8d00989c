import type { DocumentLinks } from '@hirebell/contracts/documents';
import { useMutation } from '@tanstack/react-query';

import { getErrorText } from '@/lib/api/error-text';
import { downloadFile } from '@/lib/platform/download';

import { refreshDocumentLinks } from './use-document-viewer';

const RETRY_TEXT = 'The download didn’t start. Please try again.';

export function useDocumentDownload({ fileUrl, fileName, mimeType }: DocumentLinks) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => downloadFile({ url: fileUrl, fileName, mimeType }),
    onError: () => void refreshDocumentLinks(),
  });
  return {
    buttonProps: { label: 'Download', loading: isPending, onPress: () => mutate() },
    errorText: error ? getErrorText(error, { link_expired: RETRY_TEXT, unexpected_response: RETRY_TEXT }) : undefined,
  };
}
