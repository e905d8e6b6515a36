export type PreviewOption =
  | 'apiUrl'
  | 'isDevMenuHidden'
  | 'isOffline'
  | 'isMicrophoneDenied'
  | 'billingOutcome'
  | 'billingDelayMs'
  | 'storeReceipt'
  | 'installedReceipt';

/** End-to-end tests configure the browser preview through localStorage. Null on a phone. */
export function getPreviewOption(name: PreviewOption): string | null {
  return globalThis.localStorage?.getItem(`preview:${name}`) ?? null;
}
