import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import * as yup from "yup";
import { forgetOnDevice } from "@/features/sign-in/known-users";
import { useProfile } from "@/features/stores/use-store";
import { useWrite } from "@/features/stores/use-write";
import { api, json } from "@/platform/api";
import { endSession } from "@/platform/session";
import { Button } from "@/ui/button";
import { TextField } from "@/ui/form/fields";
import { Form } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { Notice } from "@/ui/notice";
import { QueryView } from "@/ui/query-view";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";

const confirmation = yup.object({
  word: yup
    .string()
    .trim()
    .matches(/^DELETE$/, "Type DELETE in capitals."),
});

export function DeleteAccountScreen(): ReactNode {
  const query = useQuery({
    queryKey: ["sole-owner"],
    queryFn: () => json(api.account.delete.$get()),
  });
  const { email } = useProfile();
  const form = useForm(confirmation, { word: "" });
  const deletion = useWrite(
    async () => {
      await api.account.delete.$post();
      await forgetOnDevice(email);
      await endSession();
    },
    { done: "Your account is deleted" },
  );
  return (
    <Screen title="Delete account" back="/account">
      <Text>
        This erases your name, email, preferences and support messages for good, and takes you off
        every staff list. Your stores keep their records, without your name.
      </Text>
      <QueryView query={query}>
        {({ soleOwnerOf }) =>
          soleOwnerOf.length > 0 ? (
            <Notice
              kind="warn"
              title={`You are the only owner of ${soleOwnerOf.map(({ name }) => name).join(", ")}.`}
              message="Make someone else an owner first, or ask support to close the store."
            >
              <Button
                label="Open Staff"
                variant="secondary"
                onPress={() => router.push("/staff")}
              />
              <Button
                label="Contact support"
                variant="secondary"
                onPress={() => router.push("/support")}
              />
            </Notice>
          ) : (
            <Form
              form={form}
              onSubmit={() => deletion.submit()}
              submitLabel="Delete my account"
              destructive
            >
              <TextField form={form} name="word" label="Type DELETE to confirm" />
            </Form>
          )
        }
      </QueryView>
    </Screen>
  );
}
