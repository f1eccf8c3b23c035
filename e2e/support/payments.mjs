import { getButton, getSheet } from './app.mjs';

export async function openPaymentSheet(page) {
  await getButton(page, 'Payment').click();
  return getSheet(page, 'Payment link');
}

export async function fillCustomAmount(sheet, amount, description) {
  await sheet.getByRole('radio', { name: 'Custom amount' }).click();
  await sheet.getByRole('textbox', { name: 'Amount' }).fill(amount);
  await sheet.getByRole('textbox', { name: 'Description' }).fill(description);
}
