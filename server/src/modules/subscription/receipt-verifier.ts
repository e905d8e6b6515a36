export interface VerifiedPurchase {
  /** The store's identifier, which stays the same across renewals. */
  id: string;
  /** The end of the period that the receipt has paid for. */
  expiresAt: Date;
}

/** The server's side of store billing. An implementation asks the store, never the client. */
export interface ReceiptVerifier {
  /** Returns null for a receipt that the store rejects. */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | null>;
}
