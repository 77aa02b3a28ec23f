import { copyFileSync, readFileSync } from "node:fs";
import { build, type BuildOptions } from "esbuild";

// The package depends only on the native modules, which cannot be bundled.
const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));

const options: BuildOptions = {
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
};

await build({ ...options, entryPoints: ["server/src/cli.ts"], outfile: "server/dist/cli.js" });
await build({
  ...options,
  entryPoints: ["server/src/imports/file/unpack-thread.mjs"],
  outfile: "server/dist/unpack-thread.mjs",
});
copyFileSync("server/src/db/read-thread.mjs", "server/dist/read-thread.mjs");
