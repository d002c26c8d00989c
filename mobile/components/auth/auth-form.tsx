import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { NavigationHeader } from '@/components/navigation/headers';
import { AppButton, type AppButtonProps } from '@/components/ui/app-button';
import { Notice } from '@/components/ui/notice';
import { PageHeading } from '@/components/ui/page-heading';
import { Screen } from '@/components/ui/screen';

export interface AuthFormProps {
  title: string;
  subtitle: string;
  submitButton: AppButtonProps;
  footerLink?: AppButtonProps;
  errorText?: string;
  fallbackHref?: Href;
  onBack?(): void;
  children: ReactNode;
}

export function AuthForm({
  title,
  subtitle,
  submitButton,
  footerLink,
  errorText,
  fallbackHref = '/welcome',
  onBack,
  children,
}: AuthFormProps) {
  const footer = (
    <>
      <AppButton offlineLabel="Connect to continue" {...submitButton} />
      {footerLink && <AppButton compact variant="text" {...footerLink} />}
    </>
  );
  return (
    <Screen header={<NavigationHeader fallbackHref={fallbackHref} onBack={onBack} />} footer={footer}>
      <PageHeading variant="headline" title={title} subtitle={subtitle} />
      {errorText && <Notice tone="error" text={errorText} />}
      {children}
    </Screen>
  );
}
