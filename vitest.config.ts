import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,door,server,simulation}/tests/**/*.test.ts"],
    maxWorkers: "100%",
    // Loading the server anew for each file would take a third of the run.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
