// Bundles the Fluent Emoji Flat drawings that the app's source and the built-in themes name: npm run generate
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { icons as iconSet } from "@iconify-json/fluent-emoji-flat";
import { sortBy } from "es-toolkit";

const OUTPUT_PATH = "components/ui/pictures.gen.json";
const MAX_BYTE_COUNT = 1_500_000;

const sources = [
  {
    directories: ["components", "lib", "screens"],
    filePattern: /(?<!\.test)\.tsx?$/,
    namePattern: /(?:\bpicture(?:: |=)|<Picture(?:Tile)?\s+name=)"([a-z0-9-]+)"/g,
  },
  {
    directories: ["server/internal/content", "server/internal/tutor"],
    filePattern: /\.yaml$/,
    namePattern: /(?:^[ -]*|[{,] *)picture: "?([\w-]+)/gm,
  },
];

function readPictures(filePath: string, namePattern: RegExp): [name: string, svgBody: string][] {
  return [...readFileSync(filePath, "utf8").matchAll(namePattern)].map(([, name = ""]) => {
    const icon = iconSet.icons[name];
    if (!icon) throw new Error(`${filePath} names picture "${name}", which is not in ${iconSet.prefix}`);
    return [name, icon.body];
  });
}

const pictures = sources.flatMap(({ directories, filePattern, namePattern }) =>
  directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: "utf8" })
      .filter((fileName) => filePattern.test(fileName))
      .flatMap((fileName) => readPictures(path.join(directory, fileName), namePattern)),
  ),
);

const json = JSON.stringify(Object.fromEntries(sortBy(pictures, [([name]) => name])), null, 2) + "\n";
if (json.length > MAX_BYTE_COUNT) throw new Error(`pictures take ${json.length} bytes, maximum is ${MAX_BYTE_COUNT}`);
writeFileSync(OUTPUT_PATH, json);
