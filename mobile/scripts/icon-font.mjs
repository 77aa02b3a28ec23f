import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import subsetFont from "subset-font";

const require = createRequire(import.meta.url);
const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const SOURCES = ["components", "hooks", "navigation", "screens", "services", "stores", "utils"];

async function sourceText(app) {
  const paths = [join(app, "App.tsx")];
  for (const folder of SOURCES) {
    const names = await readdir(join(app, folder), { recursive: true });
    paths.push(
      ...names.filter((name) => /\.tsx?$/.test(name)).map((name) => join(app, folder, name))
    );
  }
  return (await Promise.all(paths.map((path) => readFile(path, "utf8")))).join();
}

/** Writes Ionicons with only the icons that the source names, filled and outlined. */
export async function writeIconFont(app, path) {
  const source = await sourceText(app);
  const used = Object.entries(require(`${ICONS}/glyphmaps/Ionicons.json`))
    .filter(([name]) =>
      [name, name.replace(/-outline$/, "")].some((n) => source.includes(`"${n}"`))
    )
    .map(([, codePoint]) => codePoint);
  const whole = await readFile(require.resolve(`${ICONS}/Fonts/Ionicons.ttf`));
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, await subsetFont(whole, String.fromCodePoint(...used)));
}
