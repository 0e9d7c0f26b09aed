import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

const SAMPLE_IMAGE_PATH = fileURLToPath(new URL('../../frontend/assets/icon.png', import.meta.url));
export const SAMPLE_IMAGE_WIDTH = 1024;

/** Clicks the button that is named `buttonName`, and picks the sample image in the file chooser. */
export async function chooseSampleImage(page, buttonName = 'Attach a photo') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles(SAMPLE_IMAGE_PATH);
}

export async function uploadSampleImage(user) {
  const form = new FormData();
  form.append('file', new Blob([await readFile(SAMPLE_IMAGE_PATH)]), 'sample.png');
  return user.post('/uploads', form);
}
