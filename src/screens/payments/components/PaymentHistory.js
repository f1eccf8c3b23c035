export function PaymentHistory() {
  return null;
}
