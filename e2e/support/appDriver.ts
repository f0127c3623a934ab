import type { FileChooser, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Returns the actions common to all screens. Each `key` is the translation key of a visible text or label. */
export function createAppDriver(page: Page, t: TFunction) {
  async function pressButtons(...keys: string[]) {
    for (const key of keys) {
      const buttons = page.getByRole('button', { name: t(key) });
      await buttons.first().click();
    }
  }

  function pressBackdrop() {
    return page.getByRole('dialog').click({ position: { x: 8, y: 8 } });
  }

  function waitUntilSheetsClosed() {
    return page.getByRole('dialog').first().waitFor({ state: 'hidden' });
  }

  return {
    pressButtons,
    selectRadio: (key: string) =>
      page
        .getByRole('radio', { name: t(key) })
        .first()
        .click(),
    selectTab: (key: string) =>
      page
        .getByRole('tab', { name: t(key) })
        .first()
        .click(),
    toggleCheckbox: (key: string) => page.getByRole('checkbox', { name: t(key) }).click(),
    fillField: (key: string, text: string) => page.getByRole('textbox', { name: t(key) }).fill(text),
    waitForText: (key: string) => page.getByText(t(key)).filter({ visible: true }).first().waitFor(),
    /** Starts in the sheet that offers camera and library. */
    async chooseLibraryPhotos(files: Parameters<FileChooser['setFiles']>[0]) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressButtons('photos.library');
      await (await fileChooser).setFiles(files);
    },
    async pressAndConfirmDeletion(key: string) {
      await pressButtons(key);
      await page.getByRole('dialog').waitFor();
      await pressButtons('common.actions.delete');
    },
    closeScreen() {
      const name = new RegExp(`^(${t('common.actions.back')}|${t('common.actions.close')})$`);
      return page.getByRole('button', { name }).click();
    },
    async closeSheet() {
      await pressBackdrop();
      await waitUntilSheetsClosed();
    },
    async discardChangedSheet() {
      await pressBackdrop();
      await pressButtons('common.discard.confirm');
      await waitUntilSheetsClosed();
    },
  };
}
