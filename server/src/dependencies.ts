import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import { loadBoardCatalog } from './adapters/board-catalog';
import { createHttpBoardClient } from './adapters/board-client';
import { systemClock } from './adapters/clock';
import { createHttpPaymentGateway } from './adapters/http-payment-gateway';
import { createHyperswitchGateway } from './adapters/hyperswitch-gateway';
import { createSmtpTransport } from './adapters/mail-transport';
import { createPushRelayService } from './adapters/push-relay';
import type { ServerDependencies } from './platform/context';
import { createDatabase } from './platform/database/connection';
import { createBufferedDestination, createLogger } from './platform/logger';
import type { Config } from './platform/startup/config';
import { createFileStore } from './platform/startup/file-stores';
import { loadSetting } from './platform/startup/startup-errors';

const PAYMENT_GATEWAY_FACTORIES = { hyperswitch: createHyperswitchGateway, custom: createHttpPaymentGateway };

function loadInboundTls({ INBOUND_SMTP_KEY_FILE: keyFile, INBOUND_SMTP_CERT_FILE: certFile }: Config) {
  if (!keyFile || !certFile) return undefined;
  const tls = { key: readFileSync(keyFile), cert: readFileSync(certFile) };
  // Throws unless the files are a matching PEM pair.
  createSecureContext(tls);
  return tls;
}

/** Creates the production adapters. None connects until it is used. */
export function createDependencies(config: Config): ServerDependencies {
  const fileStore = createFileStore(config);
  const boardCatalog = loadSetting('BOARD_CATALOG_FILE', () => loadBoardCatalog(config.BOARD_CATALOG_FILE));
  const tls = loadSetting('INBOUND_SMTP_KEY_FILE and INBOUND_SMTP_CERT_FILE', () => loadInboundTls(config));
  const database = createDatabase(config.DATABASE_URL, config.DATABASE_CONNECTION_LIMIT);
  return {
    settings: {
      publicUrl: config.PUBLIC_URL,
      appUrl: config.APP_URL,
      signingSecret: config.SIGNING_SECRET,
      trustedProxies: config.TRUSTED_PROXIES,
      billingCurrency: config.BILLING_CURRENCY,
      basePrice: config.BASE_PRICE,
      seller: { name: config.SELLER_NAME, address: config.SELLER_ADDRESS, taxId: config.SELLER_TAX_ID },
      mailDomain: config.MAIL_DOMAIN,
      supportEmail: config.SUPPORT_EMAIL,
      termsUrl: config.TERMS_URL,
      privacyUrl: config.PRIVACY_URL,
      inboundSmtp: { host: config.INBOUND_SMTP_HOST, port: config.INBOUND_SMTP_PORT, tls },
    },
    logger: createLogger(config.LOG_LEVEL, createBufferedDestination()),
    database,
    clock: systemClock,
    paymentGateway: PAYMENT_GATEWAY_FACTORIES[config.PAYMENT_GATEWAY_TYPE]({
      url: config.PAYMENT_GATEWAY_URL,
      apiKey: config.PAYMENT_GATEWAY_API_KEY,
    }),
    pushService: createPushRelayService({ url: config.PUSH_RELAY_URL, iosBundleId: config.IOS_BUNDLE_ID, database }),
    boardCatalog,
    boardClient: createHttpBoardClient(systemClock),
    mailTransport: createSmtpTransport(config.SMTP_URL),
    fileStore,
  };
}
