import Folder from "lucide-react-native/icons/folder";
import type { ReactNode } from "react";
import { Notice } from "@/ui/notice";
import { QueryView } from "@/ui/query-view";
import { Row } from "@/ui/row";
import { Screen } from "@/ui/screen";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import { KeysSection } from "./keys-section";
import { SquareSection } from "./square-section";
import { type TillLinks, useTillLinks } from "./till-links";

export function TillScreen(): ReactNode {
  const query = useTillLinks();
  return (
    <Screen title="Connect your till" back="/account" query={query}>
      <QueryView query={query}>
        {(links) => (
          <>
            <SquareSection {...links} />
            <FolderSection folder={links.folder} />
            <KeysSection keys={links.keys} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function FolderSection({ folder }: Pick<TillLinks, "folder">): ReactNode {
  if (!folder) {
    return (
      <Section title="A nightly file" spaced>
        <Text tone="muted">
          If your till can save an export every night, whoever runs your Daybake server can have it
          watch that folder.
        </Text>
      </Section>
    );
  }
  return (
    <>
      <Section title="A nightly file">
        <Row icon={Folder} title={folder.path} detail="New files here are imported in minutes." />
      </Section>
      {folder.problem && <Notice kind="warn" message={folder.problem} />}
      {folder.unread.map(({ name, problem }) => (
        <Notice key={name} kind="warn" title={`${name} was not imported`} message={problem} />
      ))}
    </>
  );
}
