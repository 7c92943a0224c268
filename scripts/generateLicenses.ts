import { writeFileSync } from 'node:fs';
import { collectLicenses, LICENSES_PATH } from './collectLicenses';
import { exportProductionSourceMaps } from './exportProductionApp';

exportProductionSourceMaps();
writeFileSync(LICENSES_PATH, collectLicenses());
