import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    // Integration tests spend much of their time waiting for sockets and the database.
    maxWorkers: '100%',
    projects: [
      {
        extends: true,
        // These tests call pure functions, so their files can share the loaded modules.
        test: { name: 'core', include: ['packages/core/**/*.test.ts'], isolate: false },
      },
      {
        extends: true,
        test: {
          name: 'node',
          include: ['{packages/client,apps/server,tools,test/integration}/**/*.test.ts'],
        },
      },
    ],
  },
});
