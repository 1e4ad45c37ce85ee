import { defineConfig } from '@playwright/test';

import { SERVER_PORT } from '@/e2e/support/environment';

const PORT = SERVER_PORT + 1;
const BASE_URL = `http://127.0.0.1:${PORT}`;

// The simulation opens no browser. Playwright runs it because it starts and stops the server.
export default defineConfig({
  timeout: 30 * 60_000,
  reporter: 'list',
  outputDir: '../../test-results/simulation',
  use: { baseURL: BASE_URL },
  webServer: {
    command: `poetry -P server run python -m dev.server.suite_server simulation ${PORT}`,
    cwd: '../..',
    url: `${BASE_URL}/api/health`,
    timeout: 120_000,
  },
});
