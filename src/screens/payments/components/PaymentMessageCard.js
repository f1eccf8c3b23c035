export function PaymentMessageCard() {
  return null;
}
