import { expect, type Page } from '@playwright/test';
import { button, dialog, textbox } from '../support';

export const row = (page: Page, question: number | string) =>
  page.getByRole('group', {
    name: typeof question === 'number' ? `Question ${question}` : question,
    exact: true,
  });

export const option = (page: Page, question: number | string, name: string) =>
  row(page, question).getByRole('radio', { name, exact: true });

export async function answer(page: Page, question: number | string, name: string) {
  await option(page, question, name).click();
  await expect(option(page, question, name)).toBeChecked();
}

/** With the owner and due date that the form suggests. */
export async function addAction(page: Page, question: number | string, description: string) {
  const field = textbox(row(page, question), 'Corrective action');
  await field.click();
  await field.fill(description);
  await button(row(page, question), 'Add action').click();
  await expect(field).toBeHidden();
}

export async function complete(page: Page) {
  await button(page, 'Complete').click();
  await button(dialog(page), 'Complete audit').click();
}

/** "Question 1" and on, in sections of `size` named "Section 1" and on. */
export const inSections = (count: number, size: number) =>
  Array.from({ length: count }, (_, index) => ({
    question: `Question ${index + 1}`,
    section: `Section ${Math.floor(index / size) + 1}`,
  }));

export const resultsIn = (audit: { items: { result: string }[] }) => audit.items.map((item) => item.result);
