/** What a store's subscription grants at this moment. */
export interface Entitlement {
  /** The same through the trial and every renewal. */
  subscriptionId: string;
  plan: "trial" | "premium";
  expiresAt: Date;
}

/** The only source of a paid plan. The server's entry point hands one in. */
export interface ReceiptVerifier {
  /** Resolves to null when the receipt is not genuine or has lapsed. Rejects when the store is unreachable. */
  verifyReceipt(receipt: string): Promise<Entitlement | null>;
}
