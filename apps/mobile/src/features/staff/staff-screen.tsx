import { refuseRemoval, refuseTouching } from "@daybake/core/staff";
import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useStore } from "@/features/stores/use-store";
import { Swipe } from "@/platform/swipe";
import { Badge } from "@/ui/badge";
import { Button, IconButton } from "@/ui/button";
import { confirm } from "@/ui/confirm";
import { joined } from "@/ui/format";
import { List } from "@/ui/list";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { toast } from "@/ui/toast";
import { type Person, ROLE_NAMES, useRemovePerson, useStaff } from "./staff";

export function StaffScreen(): ReactNode {
  const query = useStaff();
  const add = (
    <Button label="Add a person" icon={UserPlus} writes onPress={() => router.push("/staff/new")} />
  );
  return (
    <Screen
      title="Staff"
      subtitle={useStore().name}
      back="/account"
      query={query}
      scroll={!query.data}
      footer={add}
    >
      <QueryView query={query}>
        {(staff) => (
          <List
            data={[...staff].sort((a, b) => a.status.localeCompare(b.status))}
            keyExtractor={(person) => person.id}
            // Keyed, so that a recycled row does not bring its swipe to another person.
            renderItem={({ item }) => <PersonRow key={item.id} person={item} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function PersonRow({ person }: { person: Person }): ReactNode {
  const { memberId, role } = useStore();
  const me = { id: memberId, role };
  const removal = useRemovePerson();
  const detail = joined(ROLE_NAMES[person.role], person.email);
  if (person.status === "removed") {
    return (
      <Row title={person.name} detail={detail} tone="muted" value={<Badge label="Removed" />} />
    );
  }

  function edit(): void {
    const refusal = refuseTouching(me, person);
    if (refusal) toast.error(refusal.message);
    else router.push(`/staff/${person.id}`);
  }

  async function remove(): Promise<void> {
    const refusal = refuseRemoval(me, person);
    if (refusal) return toast.error(refusal.message);
    const message = "They lose access to this store at once. You can add them again later.";
    if (
      await confirm({
        title: `Remove ${person.name}?`,
        message,
        action: "Remove",
        destructive: true,
      })
    ) {
      await removal.run(person.id);
    }
  }

  return (
    <Swipe label="Remove" onSwipe={remove}>
      <Row
        title={person.name}
        detail={detail}
        value={<Badge label={person.id === memberId ? "You" : "Active"} />}
        onPress={edit}
        action={
          <IconButton label={`Remove ${person.name}`} icon={Trash} tone="muted" onPress={remove} />
        }
      />
    </Swipe>
  );
}
