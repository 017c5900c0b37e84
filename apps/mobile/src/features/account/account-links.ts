import Cable from "lucide-react-native/icons/cable";
import Camera from "lucide-react-native/icons/camera";
import BookOpen from "lucide-react-native/icons/book-open";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Flag from "lucide-react-native/icons/flag";
import Scale from "lucide-react-native/icons/scale";
import Clock from "lucide-react-native/icons/clock";
import FileUp from "lucide-react-native/icons/file-up";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Tablet from "lucide-react-native/icons/tablet";
import UserX from "lucide-react-native/icons/user-x";
import Users from "lucide-react-native/icons/users";
import type { RowProps } from "@/ui/row";

export type AccountLink = Pick<RowProps, "title" | "detail" | "icon" | "href" | "tone">;

/** The screens that Account leads to. */
export const ACCOUNT_LINKS: Record<"baking" | "store" | "help", AccountLink[]> = {
  baking: [
    { title: "Menu", icon: BookOpen, href: "/menu" },
    { title: "Orders", icon: ClipboardList, href: "/orders" },
    { title: "Waste or sell-outs", icon: Scale, href: "/stance" },
    { title: "Bring in sales", icon: FileUp, href: "/import" },
    { title: "Connect your till", icon: Cable, href: "/till" },
  ],
  store: [
    { title: "Opening hours", icon: Clock, href: "/hours" },
    { title: "Events and school holidays", icon: Flag, href: "/events" },
    { title: "Staff", icon: Users, href: "/staff" },
    { title: "Photos", icon: Camera, href: "/photos" },
    { title: "Kitchen tablets", icon: Tablet, href: "/tablets" },
  ],
  help: [
    { title: "Contact support", icon: LifeBuoy, href: "/support" },
    { title: "Delete account", icon: UserX, href: "/delete-account", tone: "accent" },
  ],
};
