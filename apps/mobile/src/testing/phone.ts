// What the native modules see of the phone. Each test starts with a new one.
export const phone = newPhone();

export function newPhone() {
  return {
    keychain: new Map<string, string>(),
    /** While the phone itself is locked, its keychain throws. */
    keychainLocked: false,
    hasSensor: true,
    enrolled: true,
    /** The biometric prompts that were opened. Call one to answer it. */
    prompts: [] as ((result: { success: boolean; error?: string }) => void)[],
    /** What netinfo would find if it were asked now. */
    connected: true as boolean | null,
    networkListeners: new Set<(state: { isConnected: boolean | null }) => void>(),
    appStateListeners: new Set<(state: string) => void>(),
  };
}
