import { COLUMN_ROLES } from "@daybake/core/till-files";
import type { ReactNode } from "react";
import { useStore } from "@/features/stores/use-store";
import { Button } from "@/ui/button";
import { formatCount, formatDay, formatMoney, formatNumber } from "@/ui/format";
import { Row } from "@/ui/row";
import { Section } from "@/ui/section";
import { ROLE_NAMES } from "./columns-form";
import type { Upload } from "./sales";

const NEW_ITEMS_NAMED = 12;

interface PreviewProps {
  preview: NonNullable<Upload["preview"]>;
  onChangeColumns: () => void;
}

export function UploadPreview({ preview, onChangeColumns }: PreviewProps): ReactNode {
  const { from, to, days, units, revenue, repeatedLines, newItems, unread, unreadCount } = preview;
  const named =
    newItems.slice(0, NEW_ITEMS_NAMED).join(", ") +
    (newItems.length > NEW_ITEMS_NAMED ? ", …" : "");
  const columns = COLUMN_ROLES.flatMap((role) => {
    const name = preview.columns[role];
    return name ? `${ROLE_NAMES[role]}: “${name}”` : [];
  });
  return (
    <>
      <Section title="In this file" aside={preview.till} note="Nothing is saved yet.">
        <Row
          title="Days"
          detail={
            from && to && [...new Set([from, to])].map((day) => formatDay(day, "full")).join(" – ")
          }
          value={formatNumber(days)}
        />
        <Row title="Units" value={formatNumber(units, 2)} />
        <Row title="Revenue" value={formatMoney(revenue, useStore().currency)} />
        <Row title="New items" detail={named} value={formatNumber(newItems.length)} />
        {repeatedLines > 0 && (
          <Row title="Lines already here, counted once" value={formatNumber(repeatedLines)} />
        )}
        <Row
          title="Columns"
          detail={columns.join(" · ")}
          action={
            <Button
              label="Change"
              spokenLabel="Change the columns"
              variant="quiet"
              onPress={onChangeColumns}
            />
          }
        />
      </Section>
      {preview.notes.length > 0 && (
        <Section title="Good to know">
          {preview.notes.map((note) => (
            <Row key={note} title={note} />
          ))}
        </Section>
      )}
      {unreadCount > 0 && (
        <Section
          title={`${formatCount(unreadCount, "row")} not read`}
          note={unreadCount > unread.length ? "These are the first of them." : undefined}
        >
          {unread.map(({ line, sheet, reason }, index) => (
            <Row
              key={index}
              title={`Line ${line}${sheet ? ` of “${sheet}”` : ""}`}
              detail={reason}
            />
          ))}
        </Section>
      )}
    </>
  );
}
