import path from 'node:path';
import { i18n } from '@drehpunkt/app/src/i18n/i18n';
import type { StandardCategory } from '@drehpunkt/domain';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { pressButtons } from './buttons';

const ARTWORK_DIRECTORY = path.join(__dirname, '../../dev/seed/visits/artwork');
const BACKGROUND_BY_CATEGORY = { doner: '#CFE0EA', durum: '#D3E4CB', box: '#F3CFC3', plate: '#E5D8EA' };

/** Returns a JPEG of the dish for the file chooser. */
export async function createPhotoFile(category: StandardCategory, width = 800, height = 600) {
  const background = BACKGROUND_BY_CATEGORY[category];
  const buffer = await sharp(path.join(ARTWORK_DIRECTORY, `${category}.svg`), { density: 360 })
    .resize(width, height, { fit: 'contain', background })
    .flatten({ background })
    .jpeg()
    .toBuffer();
  return { name: `${category}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Returns the actions of the visit form, with locators in the language of `t`. */
export function createVisitFormDriver(page: Page, t = i18n.getFixedT('en')) {
  function pressButton(name: string) {
    return pressButtons(page, name);
  }

  function selectOption(name: string) {
    return page.getByRole('radio', { name, exact: true }).click();
  }

  return {
    pressButton,
    async rateVealDoner(stars = 4) {
      await selectOption(t('common.stars', { stars }));
      await selectOption(t('common.categories.doner'));
      await selectOption(t('common.meats.veal'));
    },
    enterPrice: (text: string) => page.getByRole('textbox', { name: t('visit.form.price') }).fill(text),
    /** For a form without photos. */
    async addPhotos(...files: Awaited<ReturnType<typeof createPhotoFile>>[]) {
      await pressButton(t('photos.add'));
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton(t('photos.library'));
      await (await fileChooser).setFiles(files);
      const photo = t('photos.position', { position: files.length, total: files.length });
      await page.getByRole('button', { name: t('photos.removeLabel', { photo }) }).waitFor();
    },
    saveVisit: () => pressButton(t('visit.form.submit')),
  };
}
