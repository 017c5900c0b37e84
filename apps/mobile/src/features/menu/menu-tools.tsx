import { menuCopySchema } from "@daybake/core/menu";
import { type Href, router } from "expo-router";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import Receipt from "lucide-react-native/icons/receipt";
import TableIcon from "lucide-react-native/icons/table";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useProfile, useStore } from "@/features/stores/use-store";
import { messageOf } from "@/platform/failure";
import { Dialog } from "@/ui/dialog";
import { ChoiceField } from "@/ui/form/fields";
import { Form } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { Notice } from "@/ui/notice";
import { Row } from "@/ui/row";
import { toast } from "@/ui/toast";
import { useCopyMenu, useExportMenu, useImportMenu } from "./menu";

export function MenuTools({
  isEmpty,
  onClose,
}: {
  isEmpty: boolean;
  onClose: () => void;
}): ReactNode {
  const store = useStore();
  const others = useProfile().stores.filter(({ id }) => id !== store.id);
  const [copying, setCopying] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [importing, exporting, copy] = [useImportMenu(), useExportMenu(), useCopyMenu()];
  const form = useForm(menuCopySchema, { fromStoreId: others[0]?.id });

  const open = (href: Href) => (): void => {
    onClose();
    router.push(href);
  };
  // In the dialog, since a message that names a line is too long for a toast.
  const showFailure = (error: unknown): void => setFailure(messageOf(error));

  async function importFile(): Promise<void> {
    const result = await importing.submit();
    if (!result) return;
    onClose();
    toast.done(`${result.added} added, ${result.changed} changed`);
  }

  if (copying) {
    return (
      <Dialog title="Copy a menu" onClose={onClose}>
        <Form form={form} submitLabel="Copy" onSubmit={(from) => copy.submit(from).then(onClose)}>
          <ChoiceField
            form={form}
            name="fromStoreId"
            label="From"
            hint="Products of the same name take that store's settings. Nothing is removed."
            options={others.map(({ id, name, currency }) => ({
              value: id,
              label: name,
              detail: currency === store.currency ? "With its prices" : "Without its prices",
            }))}
          />
        </Form>
      </Dialog>
    );
  }
  return (
    <Dialog title="Menu" onClose={onClose}>
      {failure && <Notice kind="error" title="Nothing was changed." message={failure} />}
      <View>
        <Row icon={Plus} title="Add a product" onPress={open("/menu/new")} />
        {!isEmpty && (
          <>
            <Row
              icon={TableIcon}
              title="Edit many"
              detail="Prices, costs and batches, down the list"
              onPress={open("/menu/edit")}
            />
            <Row icon={ArrowUpDown} title="Arrange the sheet" onPress={open("/menu/arrange")} />
          </>
        )}
        <Row
          icon={Receipt}
          title="Till items"
          detail="Which sale counts as which product"
          onPress={open("/till-items")}
        />
        <Row
          icon={Download}
          title="Export a spreadsheet"
          onPress={() => exporting.submit(`${store.name} menu`).then(onClose, showFailure)}
        />
        <Row
          icon={FileUp}
          title="Import a spreadsheet"
          detail="CSV or Excel, with the export's columns"
          onPress={() => importFile().catch(showFailure)}
        />
        {others.length > 0 && (
          <Row icon={Copy} title="Copy from another store" onPress={() => setCopying(true)} />
        )}
      </View>
    </Dialog>
  );
}
