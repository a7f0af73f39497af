export type PaymentGateway = Record<string, never>;
