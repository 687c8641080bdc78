export const STRIPE_CONNECTION = { gateway: "stripe", label: "Stripe", publicCredentials: {} };

export function buildPaymentSettings(fields) {
  const secretKeyField = {
    name: "secretKey",
    label: "Secret key",
    hint: "Starts with sk_.",
    secret: true,
    pattern: "sk_\\w+",
    choices: {},
  };
  const gateway = {
    name: "stripe",
    label: "Stripe",
    description: "Cards in most countries",
    credentialFields: [secretKeyField],
    webhookUrl: "http://server.test/api/v1/webhooks/store-1/stripe",
    webhookEvents: ["checkout.session.completed"],
  };
  return { gateways: [gateway], connection: null, ...fields };
}

export function buildFailedRefund(fields) {
  return {
    id: "refund-1",
    orderNumber: 1001,
    destination: "card",
    cause: "staff_request",
    status: "failed",
    amountMinor: 100,
    failureReason: "The card has expired",
    createdAt: "2027-01-08T10:40:00Z",
    ...fields,
  };
}
