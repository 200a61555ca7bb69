// Screens below the top one stay in the document, so these look only at what is visible.

export function findText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

export function pressButton(page, name) {
  return page.getByRole('button', { name }).filter({ visible: true }).last().click();
}

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name }).filter({ visible: true }).click();
}
