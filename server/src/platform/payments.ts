export type PaymentStatus = 'confirmed' | 'declined' | 'pending';

export interface Payment {
  fundingId: string;
  amountCents: number;
  card?: string;
}

export interface PaymentGateway {
  /** May be asked twice for one `fundingId`, and must then collect once. */
  collect(payment: Payment): Promise<PaymentStatus>;
}

/** The money arrives outside the system, and an admin confirms it. */
export const bankTransfer: PaymentGateway = { collect: async () => 'pending' };
