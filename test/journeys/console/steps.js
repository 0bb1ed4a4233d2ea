import { expect } from '../support/fixtures.js';

export const press = (scope, name) =>
  scope
    .getByRole('button', { name, exact: true })
    .or(scope.getByRole('link', { name, exact: true }))
    .click();

export const fill = async (scope, valuesByLabel) => {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await scope.getByLabel(label, { exact: true }).fill(value);
  }
};

export const expectToast = (page, text) =>
  expect(page.getByRole('status')).toHaveText(text);
