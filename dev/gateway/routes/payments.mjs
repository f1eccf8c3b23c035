export function addPaymentRoutes() {}
