import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';

import { bundleCommand, EXTERNAL_PACKAGES } from './bundle.mjs';

const project = JSON.parse(await readFile(join(import.meta.dirname, '../../package.json'), 'utf8'));
const { name, version, description, engines } = project;
const folder = join(import.meta.dirname, 'dist');
const script = basename(project.bin[name]);

await bundleCommand(join(folder, script));

// This makes the folder a package of its own, which installs without the app's dependencies.
const dependencies = Object.fromEntries(EXTERNAL_PACKAGES.map((each) => [each, project.dependencies[each]]));
const manifest = {
  name,
  version,
  description,
  private: true,
  bin: { [name]: script },
  engines,
  dependencies,
};
await writeFile(join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
