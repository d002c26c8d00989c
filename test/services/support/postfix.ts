import { execFile } from 'node:child_process';
import { chmod, chown, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { simpleParser } from 'mailparser';
import { createTransport } from 'nodemailer';

import { LOOPBACK_HOST } from '../../../dev/ports';
import { reservePorts } from '../../support/ports';
import { waitUntil } from '../../support/wait';
import { startServiceProcess } from './service-process';

const runCommand = promisify(execFile);
const NOBODY_ID = 65_534;

/** Refused at RCPT TO. Any other unknown address is accepted and then bounced. */
export const REFUSED_ADDRESS = 'refused@people.test';

const INTERNAL_SERVICES = `
cleanup unix       n - n -    0 cleanup
qmgr    unix       n - n 300  1 qmgr
tlsmgr  unix       - - n 1000? 1 tlsmgr
rewrite unix       - - n -    - trivial-rewrite
bounce  unix       - - n -    0 bounce
defer   unix       - - n -    0 bounce
trace   unix       - - n -    0 bounce
relay   unix       - - n -    - smtp
virtual unix       - n n -    - virtual
error   unix       - - n -    - error
retry   unix       - - n -    - error
postlog unix-dgram n - n -    1 postlogd
`;

function createMainConfig(directory, { mailDomain, listenerPort, mailboxAddresses }) {
  return `
compatibility_level = 3.6
myhostname = relay.people.test
queue_directory = ${directory}/queue
data_directory = ${directory}/data
maillog_file_prefixes = ${directory}
maillog_file = ${directory}/mail.log

# Only this machine is reached, and no name is looked up.
inet_interfaces = ${LOOPBACK_HOST}
inet_protocols = ipv4
mynetworks = ${LOOPBACK_HOST}/32
smtp_dns_support_level = disabled
smtp_host_lookup = native
smtpd_peername_lookup = no
dnssec_probe =
default_transport = error:5.1.2 This server delivers to no other machine
local_transport = $default_transport
mydestination =
alias_maps =
alias_database =
local_recipient_maps =
notify_classes =
fast_flush_domains =
smtp_connection_cache_on_demand = no

relay_domains = ${mailDomain}
relay_transport = relay:[${LOOPBACK_HOST}]:${listenerPort}
virtual_mailbox_domains = people.test
virtual_mailbox_base = ${directory}/mailboxes
virtual_mailbox_maps = inline:{ ${mailboxAddresses.map((address) => `${address}=${address}/`).join(', ')} }
virtual_uid_maps = static:${NOBODY_ID}
virtual_gid_maps = static:${NOBODY_ID}
smtpd_reject_unlisted_recipient = no
smtpd_recipient_restrictions = check_recipient_access inline:{ { ${REFUSED_ADDRESS} = 550 5.1.1 User unknown } }

# No mail enters or leaves without STARTTLS.
smtpd_tls_security_level = encrypt
smtp_tls_security_level = encrypt
smtp_tls_loglevel = 1
smtpd_tls_chain_files = ${directory}/key.pem, ${directory}/cert.pem
`;
}

/**
 * Starts Postfix, which needs root. It stores mail for `mailboxAddresses`, which end in @people.test, and relays
 * `mailDomain` to Hirebell's listener at `listenerPort`. `variables` are the server's settings for it.
 */
export async function startPostfix(options) {
  const directory = await mkdtemp(join(tmpdir(), 'hirebell-postfix-'));
  const [port] = await reservePorts();
  const [configDirectory, keyPath, certPath] = ['config', 'key.pem', 'cert.pem'].map((name) => join(directory, name));
  await chmod(directory, 0o755);
  for (const name of ['config', 'queue', 'mailboxes']) await mkdir(join(directory, name));
  await chown(join(directory, 'mailboxes'), NOBODY_ID, NOBODY_ID);
  await runCommand('openssl', [
    ...'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=people.test'.split(' '),
    ...['-addext', `subjectAltName=IP:${LOOPBACK_HOST}`, '-keyout', keyPath, '-out', certPath],
  ]);
  await writeFile(join(configDirectory, 'main.cf'), createMainConfig(directory, options));
  await writeFile(
    join(configDirectory, 'master.cf'),
    `${LOOPBACK_HOST}:${port} inet n - n - - smtpd${INTERNAL_SERVICES}`,
  );
  // Creates the queue's directories.
  await runCommand('postfix', ['-c', configDirectory, 'check']);
  const { stdout: daemonDirectory } = await runCommand('postconf', ['-c', configDirectory, '-h', 'daemon_directory']);
  // The master process leaves the process group, so -e ends it even if the test run is killed.
  const masterArguments = ['-c', configDirectory, '-e', '900'];
  const stopProcess = await startServiceProcess(join(daemonDirectory.trim(), 'master'), masterArguments, {
    directory,
    port,
  });
  const transport = createTransport({
    host: LOOPBACK_HOST,
    port,
    requireTLS: true,
    tls: { ca: await readFile(certPath) },
  });

  async function listMails(to) {
    const mailDirectory = join(directory, 'mailboxes', to, 'new');
    const fileNames = await readdir(mailDirectory).catch(() => []);
    return Promise.all(
      fileNames.map(async (id) => {
        const parsed = await simpleParser(await readFile(join(mailDirectory, id)));
        return { id, to, subject: parsed.subject, text: parsed.text, parsed };
      }),
    );
  }

  return {
    variables: {
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${port}?requireTLS=true`,
      NODE_EXTRA_CA_CERTS: certPath,
      INBOUND_SMTP_KEY_FILE: keyPath,
      INBOUND_SMTP_CERT_FILE: certPath,
    },
    sendMail: (mail) => transport.sendMail(mail),
    waitForMail: (to, pattern) =>
      waitUntil(async () => (await listMails(to)).find(({ subject, text }) => pattern.test(`${subject}\n${text}`))),
    readLog: () => readFile(join(directory, 'mail.log'), 'utf8'),
    async stop() {
      await stopProcess();
      await rm(directory, { recursive: true, maxRetries: 5 });
    },
  };
}
