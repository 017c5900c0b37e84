/** One value in the device's secure storage, such as a user's or a tablet's token. */
export interface Secret<Value> {
  /** Rejects while the phone is locked: that is a reason to try again, not to sign out. */
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  erase: () => Promise<void>;
}
