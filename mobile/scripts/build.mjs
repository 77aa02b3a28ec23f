// build.mjs web|native [OUT_DIR]
import { execFileSync } from "node:child_process";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join, resolve, sep } from "node:path";
import { promisify } from "node:util";
import { brotliCompress } from "node:zlib";
import { generateSW } from "workbox-build";
import { writeIconFont } from "./icon-font.mjs";

const app = join(import.meta.dirname, "..");
const [target, outDir] = process.argv.slice(2);

function exportApp(folder, flags, env) {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  execFileSync(process.execPath, [expo, "export", "--output-dir", folder, ...flags], {
    cwd: app,
    stdio: "inherit",
    env: { ...process.env, ...env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

/** What the first screen waits for comes beside the app's script, rather than after it has run. */
async function preloadFirstParts(folder) {
  const names = await readdir(folder, { recursive: true });
  const links = names
    .filter((name) => /(?:worker-|wa-sqlite\.|Ionicons\.)[0-9a-f]{32}\./.test(name))
    .map(
      (name) => `<link rel="preload" as="fetch" crossorigin href="/${name.replaceAll(sep, "/")}">`
    );
  const path = join(folder, "index.html");
  const page = await readFile(path, "utf8");
  await writeFile(path, page.replace("</head>", `${links.join("")}</head>`));
}

async function addServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ["**/*"],
    globIgnores: ["metadata.json"],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    swDest: join(folder, "service-worker.js"),
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/(?:api|demo)(?:[/?]|$)/],
    // A hashed name cannot be stale, so the copy that the page has just fetched will do.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

/** The server compresses as it sends, quickly but loosely. These copies are a fifth smaller. */
async function precompress(folder) {
  const names = await readdir(folder, { recursive: true });
  const hashed = names.filter((name) => /[.-][0-9a-f]{32}\.(?:js|wasm|ttf|wav)$/.test(name));
  await Promise.all(
    hashed.map(async (name) => {
      const path = join(folder, name);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(await readFile(path)));
    })
  );
}

if (target === "web") {
  const folder = outDir ? resolve(process.env.INIT_CWD ?? ".", outDir) : join(app, "dist");
  const ICON_FONT = join(app, "assets", "dist", "Ionicons.ttf");
  await writeIconFont(app, ICON_FONT);
  exportApp(folder, ["--platform", "web"], { ICON_FONT });
  await preloadFirstParts(folder);
  await addServiceWorker(folder);
  await precompress(folder);
} else {
  // Hermes's compiler does not run on every machine. The store build makes its own bytecode.
  const folder = outDir
    ? resolve(process.env.INIT_CWD ?? ".", outDir)
    : join(app, ".expo", "native");
  exportApp(folder, ["--platform", "ios", "--platform", "android", "--no-bytecode"]);
}
