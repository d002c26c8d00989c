import type { ServerModule } from '../../platform/server-module';
import { removeReceiptEmail } from './bookkeeping';
import { registerBookkeepingRoutes } from './bookkeeping-routes';
import { registerCardRoutes } from './card-routes';
import { reconcileCardSetupTask } from './card-setups';
import { registerCheckoutRoutes } from './checkout-routes';
import { billingMigrations } from './migrations';
import { deleteCardTask, removePaymentMethod } from './payment-methods';
import { auditPremiumBoardsTask } from './premium-audit';
import { syncChargesTask } from './processor-sync';
import { sendReceiptMailTask } from './receipt-mail';
import { reconcilePostingTask } from './reconciliation';
import { refundPostingTask } from './refunds';

export { findReceiptEmail } from './bookkeeping';
export { confirmCheckout } from './checkout';
export { getPaymentMethod } from './payment-methods';
export { findPostingRow, markPostingNotCharged } from './posting-rows';
export { assertExpectedPrice, calculateJobQuote, calculatePricing } from './quotes';
export { renderReceiptPdf } from './receipt-pdf';
export { formatReceiptNumber, listReceipts } from './receipt-queries';
export { listJobRefunds } from './refund-rows';
export { requestRefund } from './refunds';

export const billingModule: ServerModule = {
  migrations: billingMigrations,
  eventHandlers: {
    async ownershipTransferred(transaction, event) {
      await removePaymentMethod(transaction, event);
      // The address may be the former owner's own.
      await removeReceiptEmail(transaction, event.companyId);
    },
    companyClosing: removePaymentMethod,
  },
  tasks: [
    reconcilePostingTask,
    reconcileCardSetupTask,
    deleteCardTask,
    auditPremiumBoardsTask,
    refundPostingTask,
    syncChargesTask,
    sendReceiptMailTask,
  ],
  registerRoutes(app, context) {
    registerCheckoutRoutes(app, context);
    registerCardRoutes(app, context);
    registerBookkeepingRoutes(app, context);
  },
};
