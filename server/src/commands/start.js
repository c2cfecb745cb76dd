import { pendingSetupCode } from '#modules/accounts/setup.js';
import { readSettings, StartError } from '#platform/settings.js';
import { isDemoFolder } from './demoFolder.js';
import { serve } from './serve.js';

export default async function start() {
  const settings = readSettings(process.env);
  if (isDemoFolder(settings.dataDir)) {
    throw new StartError(
      `${settings.dataDir} holds the demo, whose passwords are public. Set another DATA_DIR.`,
    );
  }
  const { api, url } = await serve(settings);
  const code = await pendingSetupCode(api);
  // For the person at the terminal, apart from the JSON log on standard output.
  console.error(`Work Portal is running at ${url}`);
  if (code)
    console.error(
      `Open it to set up your company. Setup code: ${settings.setupCode ? '(SETUP_CODE)' : code}`,
    );
}
