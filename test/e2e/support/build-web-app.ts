import { once } from 'node:events';

import { spawnExpo } from '../../../dev/expo';
import { TEST_API_HOST, webAppDirectory } from './web-app';

const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', webAppDirectory], {
  EXPO_PUBLIC_API_URL: `http://${TEST_API_HOST}`,
});
const [exitCode] = await once(expo, 'exit');
process.exitCode = exitCode ?? 1;
