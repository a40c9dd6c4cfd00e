import { button, expect } from '.';

export const DESK = { path: '/staff/review', viewport: { width: 1280, height: 800 } };

export const statusOf = async ({ api }) => (await api.getMe()).status;
export const noticesOf = async ({ api }) => (await api.listNotices()).items.map(({ kind }) => kind);
export const applicantOnScreen = (page, name) => page.getByRole('heading', { name, exact: true });

export async function ready(page, name) {
  await expect(applicantOnScreen(page, name)).toBeVisible();
  await expect(button(page, 'Approve')).toBeEnabled();
}

export async function applicants(accounts, names) {
  const all = [];
  for (const displayName of names) all.push(await accounts.applicant({ displayName }));
  return all;
}

export const decide = async ({ api }, { verificationId: id }, body = { state: 'approved' }) =>
  api.decide({ params: { id }, body });

/** Oldest first, held ones included. */
export const decisionsOf = async ({ api }) =>
  (await api.listHistory({ query: { only: 'decisions' } })).items
    .map(({ action, memberName }) => `${action} ${memberName}`)
    .reverse();
