import Download from "lucide-react-native/icons/download";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { useStore } from "@/features/stores/use-store";
import { Row } from "@/ui/row";
import { Section } from "@/ui/section";
import { useExport } from "./insights";

export function LookCloser(): ReactNode {
  return (
    <Section title="Look closer">
      <Row
        icon={Trophy}
        title="Scorecard"
        detail="How well Daybake plans, and what loses the most"
        href="/scorecard"
      />
      <Export rows="days" title="Export by day" />
      <Export rows="items" title="Export by item" />
    </Section>
  );
}

function Export({ rows, title }: { rows: "days" | "items"; title: string }): ReactNode {
  const { name, today } = useStore();
  const save = useExport(rows);
  return (
    <Row
      icon={Download}
      title={title}
      value="CSV"
      onPress={() => save.run(`${name} ${rows} ${today}`)}
    />
  );
}
