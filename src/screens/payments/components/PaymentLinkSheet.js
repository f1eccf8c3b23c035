export function PaymentLinkSheet() {
  return null;
}
