import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

// Writes the notices of the bundled assets and of the app's direct dependencies.

const OUTPUT_PATH = 'src/constants/licenses.generated.json';

interface License {
  name: string;
  summary: string;
  /** Empty for a package that ships no license file. */
  text: string;
}

/** Joins hard-wrapped lines, so that each paragraph wraps to the phone's width. */
function readLicenseText(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

function readPackageLicense(name: string): License {
  const directory = path.join('node_modules', name);
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName ? readLicenseText(path.join(directory, fileName)) : '';
  return { name, summary: `${license} license`, text };
}

const assets: License[] = [
  {
    name: 'Google Sans',
    summary: 'Typeface by Google · SIL Open Font License',
    text: readLicenseText('assets/fonts/OFL.txt'),
  },
  {
    name: 'Fluent Emoji',
    summary: '3D icons by Microsoft · MIT license',
    text: readLicenseText('assets/illustrations/LICENSE.txt'),
  },
];
const packages = Object.keys(dependencies).map(readPackageLicense);

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ assets, packages }, null, 2)}\n`);
