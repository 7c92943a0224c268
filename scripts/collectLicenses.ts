import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { APP_EXPORT_DIRECTORY } from './exportProductionApp';
import { listBuildSources } from './listBuildSources';

export const LICENSES_PATH = 'src/constants/licenses.generated.json';

const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copyright)/i;
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;
// These packages have no license file and no `author`. Their repositories are Meta's.
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-runtime$)/;

interface License {
  name: string;
  summary: string;
  paragraphs: string[];
}

interface PackageManifest {
  name: string;
  license: string;
  author?: string;
}

/** Joins hard-wrapped lines, so that each paragraph wraps to the phone's width. */
function readParagraphs(filePath: string): string[] {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
}

function createMitNotice(copyright: string): string[] {
  const terms = readParagraphs('node_modules/react/LICENSE').slice(-3);
  return ['MIT License', `Copyright (c) ${copyright}`, ...terms];
}

/** For a package that declares its license and ships no license file. */
function createDeclaredNotice({ name, license, author }: PackageManifest): string[] {
  const holder = META_PACKAGE_PATTERN.test(name)
    ? 'Meta Platforms, Inc. and affiliates.'
    : author?.replace(/ <.*>/, '');
  assert(license === 'MIT' && holder, `${name} (${license}) has no license file: add its notice`);
  return createMitNotice(holder);
}

function readPackageLicense(directory: string): License {
  const manifest: PackageManifest = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const paragraphs = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .flatMap((fileName) => readParagraphs(path.join(directory, fileName)));
  return {
    name: manifest.name,
    summary: `${manifest.license} license`,
    paragraphs: paragraphs.length > 0 ? paragraphs : createDeclaredNotice(manifest),
  };
}

/** The versions of a package share one entry, which holds each distinct notice. */
function mergeVersions(licenses: License[]): License[] {
  const licensesByName = new Map<string, License>();
  for (const license of licenses) {
    const earlierParagraphs = licensesByName.get(license.name)?.paragraphs ?? [];
    if (license.paragraphs.every((paragraph) => earlierParagraphs.includes(paragraph))) continue;
    licensesByName.set(license.name, {
      ...license,
      paragraphs: [...earlierParagraphs, ...license.paragraphs],
    });
  }
  return [...licensesByName.values()];
}

function listPackageLicenses(): License[] {
  const bundledDirectories = listBuildSources(APP_EXPORT_DIRECTORY).flatMap(
    (source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? [],
  );
  // A direct dependency can ship native code without adding a module to the bundle.
  const directDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
  const licenses = [...new Set([...bundledDirectories, ...directDirectories])]
    .sort()
    .map(readPackageLicense);
  // expo-router contains a copy of React Navigation, without its notice.
  licenses.push({
    name: 'react-navigation',
    summary: 'MIT license',
    paragraphs: createMitNotice('2017 React Navigation Contributors'),
  });
  return mergeVersions(licenses).sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}

function listAssetLicenses(): License[] {
  return [
    {
      name: 'Google Sans',
      summary: 'Typeface by Google · SIL Open Font License',
      paragraphs: readParagraphs('assets/fonts/OFL.txt'),
    },
    {
      name: 'Fluent Emoji',
      summary: '3D icons by Microsoft · MIT license',
      paragraphs: readParagraphs('assets/illustrations/LICENSE.txt'),
    },
    {
      name: 'Sign-in logos',
      summary: 'Trademarks of Apple and Google',
      paragraphs: [
        'The Apple logo is a trademark of Apple Inc. Its outline is from Simple Icons (CC0 1.0).',
        'The Google logo is a trademark of Google LLC.',
      ],
    },
  ];
}

/**
 * Returns the content of LICENSES_PATH for the export, with source maps, in APP_EXPORT_DIRECTORY.
 * Most notices differ only in the copyright line, so each distinct paragraph is stored once.
 */
export function collectLicenses(): string {
  const assets = listAssetLicenses();
  const packages = listPackageLicenses();
  const paragraphs = [...new Set([...assets, ...packages].flatMap((entry) => entry.paragraphs))];
  const [indexedAssets, indexedPackages] = [assets, packages].map((licenses) =>
    licenses.map((license) => ({
      name: license.name,
      summary: license.summary,
      paragraphIndexes: license.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
    })),
  );
  const content = { assets: indexedAssets, packages: indexedPackages, paragraphs };
  return `${JSON.stringify(content, null, 2)}\n`;
}
