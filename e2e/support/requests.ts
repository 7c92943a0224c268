import path from 'node:path';
import type { Phone } from './Phone';

const SAMPLE_PHOTO = path.resolve(
  __dirname,
  '../../server/dev/seed/media/articles/infield-picnic.webp',
);

interface Report {
  category?: string;
  description: string;
}

/** Fills in the Report screen that is already open, with a photo. */
export async function fillReport(phone: Phone, report: Report): Promise<void> {
  const { category = 'Spill', description } = report;
  await phone.page.getByRole('radio', { name: category }).click();
  await phone.page.getByRole('textbox', { name: 'Description' }).fill(description);
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Choose photo').click();
  await (await fileChooser).setFiles(SAMPLE_PHOTO);
  await phone.getButton('Remove photo').waitFor();
}
