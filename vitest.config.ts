import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,door,server,simulation}/tests/**/*.test.ts"],
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
