import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { Builder } from 'selenium-webdriver';
import { waitForServer } from 'selenium-webdriver/http/util.js';

import { LOOPBACK_HOST } from '../../../dev/ports';
import { serveWebApp } from '../../e2e/support/web-app';
import { reservePorts } from '../../support/ports';
import { startTestEnvironment } from '../../support/test-environment';

const DRIVER_START_TIMEOUT_MS = 30_000;

/** Needs Debian's webkit2gtk-driver, xvfb and xauth. */
async function startDriverService() {
  const [port] = await reservePorts();
  // A process group of its own, so that one signal also ends the X server and the browser.
  const service = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], { detached: true, stdio: 'ignore' });
  await once(service, 'spawn');
  const url = `http://${LOOPBACK_HOST}:${port}`;
  return { url, stop: () => service.exitCode === null && process.kill(-service.pid) };
}

async function createSession(serviceUrl, { ports }) {
  await waitForServer(serviceUrl, DRIVER_START_TIMEOUT_MS);
  const driver = await new Builder()
    .usingServer(serviceUrl)
    .withCapabilities({
      browserName: 'MiniBrowser',
      // WebKit has no host resolver rules. As the proxy, the backend receives the requests for the test build's API host.
      proxy: {
        proxyType: 'manual',
        httpProxy: `${LOOPBACK_HOST}:${ports.backend}`,
        noProxy: [LOOPBACK_HOST, `localhost:${ports.app}`, `localhost:${ports.backend}`],
      },
    })
    .build();
  await driver.manage().window().setRect({ width: 390, height: 900 });
  return driver;
}

/** Starts a backend, the web app and WebKitGTK, which shares its engine with every iOS browser and web view. */
export async function startWebKit() {
  const environment = await startTestEnvironment();
  const webApp = await serveWebApp(environment.ports.app);
  let service;
  let driver;

  async function stopWebKit() {
    try {
      await driver?.quit();
    } finally {
      service?.stop();
      await Promise.all([webApp.close(), environment.stop()]);
    }
  }

  try {
    service = await startDriverService();
    driver = await createSession(service.url, environment);
    return { driver, environment, appUrl: environment.server.context.settings.appUrl, stop: stopWebKit };
  } catch (error) {
    await stopWebKit();
    throw error;
  }
}
