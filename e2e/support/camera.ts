import { expect, type Page } from '@playwright/test';
import { button } from '.';
import { aPhoto } from './photos';

type Photo = Awaited<ReturnType<typeof aPhoto>>;

/** Presses a button that opens the camera, which in a browser is a file chooser. */
export async function shoot(page: Page, name: string, photo?: Photo) {
  const camera = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await camera).setFiles(photo ?? (await aPhoto()));
}

export async function takePhotos(page: Page, photos: { selfie?: Photo; badge?: Photo } = {}) {
  await shoot(page, 'Take selfie', photos.selfie);
  await shoot(page, 'Take badge photo', photos.badge);
  await expect(page.getByRole('img', { name: 'Your badge' }).first()).toBeVisible();
}

export async function sendPhotos(page: Page, photos: { selfie?: Photo; badge?: Photo } = {}) {
  await takePhotos(page, photos);
  await button(page, 'Submit for review').click();
  await expect(page.getByRole('heading', { name: 'Pending review' })).toBeVisible();
}
