import type { ResumeUpload } from '@hirebell/contracts/applications';
import { useMutation } from '@tanstack/react-query';

import { AppIconButton } from '@/components/ui/app-icon-button';
import { FieldFrame } from '@/components/ui/field-frame';
import { CameraIcon, FileTextIcon, ImageIcon, PaperclipIcon, XIcon } from '@/components/ui/icons';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { pickResume, RESUME_SOURCES, type ResumeSource } from '@/lib/platform/resume-picker';

const SOURCE_ROWS: Record<ResumeSource, ListRowProps> = {
  camera: { icon: CameraIcon, label: 'Take a photo' },
  photos: { icon: ImageIcon, label: 'Choose a photo' },
  files: { icon: PaperclipIcon, label: 'Choose a file' },
};

interface ResumeFieldProps {
  value: ResumeUpload | null;
  onChange(resume: ResumeUpload | null): void;
}

export function ResumeField({ value, onChange }: ResumeFieldProps) {
  const picker = useMutation({ mutationFn: pickResume, onSuccess: ({ resume }) => resume && onChange(resume) });

  return (
    <FieldFrame
      optional
      label="Résumé"
      helperText="A PDF, a Word file or a photo, up to 10 MB."
      errorText={picker.error ? 'That couldn’t be opened. Please try again.' : picker.data?.errorText}
    >
      <ListGroup>
        {value ? (
          <ListRow
            icon={FileTextIcon}
            tone="success"
            label="Attached"
            description={value.fileName}
            truncateDescription
            trailing={<AppIconButton icon={XIcon} label="Remove résumé" onPress={() => onChange(null)} />}
          />
        ) : (
          RESUME_SOURCES.map((source) => (
            <ListRow key={source} {...SOURCE_ROWS[source]} onPress={() => picker.mutate(source)} />
          ))
        )}
      </ListGroup>
    </FieldFrame>
  );
}
