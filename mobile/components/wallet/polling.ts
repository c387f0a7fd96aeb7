/** Charges and confirmed transfers arrive by themselves, but nobody watches for them closely. */
export const WALLET_POLLING = { pollMs: 15_000 };
