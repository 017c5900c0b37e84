import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartLine from "lucide-react-native/icons/chart-line";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import UserRound from "lucide-react-native/icons/user-round";

export const TABS = [
  { name: "index", href: "/", label: "Today", icon: ReceiptText },
  { name: "insights", href: "/insights", label: "Insights", icon: ChartLine },
  { name: "calendar", href: "/calendar", label: "Calendar", icon: CalendarDays },
  { name: "account", href: "/account", label: "Account", icon: UserRound },
] as const;
