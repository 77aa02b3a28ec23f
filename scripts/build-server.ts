import { copyFileSync, readFileSync } from "node:fs";
import { build } from "esbuild";

// The package depends only on the native modules, which cannot be bundled.
const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

await build({
  entryPoints: ["server/src/cli.ts"],
  outfile: "server/dist/cli.js",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  keepNames: true,
  external: [...Object.keys(dependencies), "pg-native"],
  // The CommonJS libraries in the bundle call `require`.
  banner: {
    js: 'const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);',
  },
});
copyFileSync("server/src/db/read-thread.mjs", "server/dist/read-thread.mjs");
