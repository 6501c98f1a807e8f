import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,tools,test/integration}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
