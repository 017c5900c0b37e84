import { createContext, use } from "react";
import type { Profile } from "@/features/account/profile";

export type Store = Profile["stores"][number];

export const SignedInContext = createContext<{ profile: Profile; store: Store } | null>(null);

function useSignedIn(): { profile: Profile; store: Store } {
  const signedIn = use(SignedInContext);
  if (!signedIn) throw new Error("Only the screens of (signed-in) have a user and a store.");
  return signedIn;
}

/** The store being shown, with the user's role in it and its date today. */
export function useStore(): Store {
  return useSignedIn().store;
}

/** The user, with all their stores. */
export function useProfile(): Profile {
  return useSignedIn().profile;
}
