import LogOut from "lucide-react-native/icons/log-out";
import type { ReactNode } from "react";
import { Button } from "@/ui/button";
import { signOut } from "./sign-in";

export function SignOutButton(): ReactNode {
  return <Button label="Sign out" icon={LogOut} variant="secondary" onPress={signOut} />;
}
