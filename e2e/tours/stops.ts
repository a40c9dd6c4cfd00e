import type { Page } from '@playwright/test';
import { button } from '../support';

type Step = (page: Page) => Promise<unknown>;
/** `:name` in a path is one of the scene's ids. */
type Stop = [name: string, person: string, path: string, shows: string | RegExp, ...steps: Step[]];

export const tap =
  (name: string | RegExp): Step =>
  (page) =>
    button(page, name).last().click();
export const type =
  (name: string, text: string): Step =>
  (page) =>
    page.getByRole('textbox', { name }).fill(text);
export const goOffline: Step = async (page) => {
  await page.getByText('1 comment').waitFor();
  await page.context().setOffline(true);
};

export interface Tour {
  stops: Stop[];
  /** Also seen on a desk's wide screen. */
  wide?: true;
  /** Adds this tour's own `people` and `ids` to the scene, with its `accounts` and `server`. */
  prepare?(scene): Promise<void>;
}
