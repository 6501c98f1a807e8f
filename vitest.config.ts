import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    // Integration tests spend much of their time waiting for sockets and the database.
    maxWorkers: '100%',
    include: ['{packages,apps/server,tools,test/integration}/**/*.test.ts'],
    // Files share the loaded modules, so a file that replaces timers or variables must restore them.
    isolate: false,
    // Node runs the source directly, as it does in production. No test mocks a module.
    experimental: { viteModuleRunner: false, nodeLoader: false },
  },
});
