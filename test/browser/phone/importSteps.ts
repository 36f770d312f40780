import type { TestFile } from '../support/files';
import type { Phone } from '../support/Phone';

export const openImport = ({ page }: Phone) => page.getByRole('tab', { name: 'Import' }).click();

export const libraryRows = ({ page }: Phone) => page.getByTestId('song-row').filter({ visible: true });

/** Goes as far as the preview. */
export async function importFiles(phone: Phone, source: string, files: TestFile[] | string[]) {
  await openImport(phone);
  await phone.pickFiles(phone.button(new RegExp(`^${source}`)), files);
}
