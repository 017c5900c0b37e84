import Mail from "lucide-react-native/icons/mail";
import StoreIcon from "lucide-react-native/icons/store";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { LockToggle } from "@/features/lock/lock-toggle";
import { SignOutButton } from "@/features/sign-in/sign-out-button";
import { describeStore } from "@/features/stores/describe-store";
import { useProfile, useStore } from "@/features/stores/use-store";
import { useWrite } from "@/features/stores/use-write";
import { Column, Split } from "@/ui/layout";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Toggle } from "@/ui/toggle";
import { ACCOUNT_LINKS, type AccountLink } from "./account-links";
import { useSavePrefs } from "./profile";

export function AccountScreen(): ReactNode {
  const { name, email, prefs, stores } = useProfile();
  const store = useStore();
  const save = useWrite(useSavePrefs());
  const canSwitch = stores.length > 1;
  return (
    <Screen title="Account" subtitle={store.name} width="wide">
      <Split>
        <Column gap="xxl">
          <Section title="Profile">
            <Row icon={UserRound} title={name} detail={email} />
            <Row
              icon={StoreIcon}
              title={store.name}
              detail={describeStore(store)}
              {...(canSwitch && { href: "/stores", value: "Switch" })}
            />
          </Section>
          <Links title="Baking" links={ACCOUNT_LINKS.baking} />
          <Links title="Store" links={ACCOUNT_LINKS.store} />
        </Column>
        <Column gap="xxl">
          <Section title="Preferences">
            <Toggle
              icon={Mail}
              label="Email morning sheet"
              detail="Sent as soon as the sheet is ready."
              value={prefs.emailSheet}
              onChange={(emailSheet) => save.run({ emailSheet })}
            />
            <LockToggle />
          </Section>
          <Links title="Help" links={ACCOUNT_LINKS.help} />
          <SignOutButton />
        </Column>
      </Split>
    </Screen>
  );
}

function Links({ title, links }: { title: string; links: AccountLink[] }): ReactNode {
  return (
    <Section title={title}>
      {links.map((link) => (
        <Row key={link.title} {...link} />
      ))}
    </Section>
  );
}
