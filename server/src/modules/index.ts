import type { ServerModule } from '../platform/server-module';
import { accountsModule } from './accounts';
import { actionItemsModule } from './action-items';
import { applicantsModule } from './applicants';
import { applicationLinksModule } from './application-links';
import { applicationPageModule } from './application-page';
import { billingModule } from './billing';
import { boardsModule } from './boards';
import { careersModule } from './careers';
import { changesModule } from './changes';
import { companiesModule } from './companies';
import { documentsModule } from './documents';
import { exportsModule } from './exports';
import { gatewayModule } from './gateway';
import { interviewsModule } from './interviews';
import { jobSearchModule } from './job-search';
import { jobsModule } from './jobs';
import { liveWindowModule } from './live-window';
import { locationsModule } from './locations';
import { messagesModule } from './messages';
import { moderationModule } from './moderation';
import { nearbyPayModule } from './nearby-pay';
import { notificationsModule } from './notifications';
import { operationsModule } from './operations';
import { operatorModule } from './operator';
import { pastApplicantsModule } from './past-applicants';
import { performanceAlertsModule } from './performance-alerts';
import { supportModule } from './support';
import { unreadDigestsModule } from './unread-digests';

export const serverModules: ServerModule[] = [
  operationsModule,
  notificationsModule,
  accountsModule,
  companiesModule,
  jobsModule,
  jobSearchModule,
  locationsModule,
  nearbyPayModule,
  boardsModule,
  liveWindowModule,
  billingModule,
  applicationLinksModule,
  documentsModule,
  applicantsModule,
  gatewayModule,
  pastApplicantsModule,
  careersModule,
  applicationPageModule,
  messagesModule,
  interviewsModule,
  performanceAlertsModule,
  unreadDigestsModule,
  actionItemsModule,
  exportsModule,
  supportModule,
  moderationModule,
  operatorModule,
  changesModule,
];
