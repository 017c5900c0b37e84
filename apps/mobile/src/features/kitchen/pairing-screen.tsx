import { pairingSchema } from "@daybake/core/tablets";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/ui/button";
import { CoverPage } from "@/ui/cover-page";
import { TextField } from "@/ui/form/fields";
import { Form } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { pair } from "./pairing";

export function PairingScreen(): ReactNode {
  const form = useForm(pairingSchema, { code: "" });
  return (
    <CoverPage tagline="Pair this tablet with your kitchen.">
      <Form form={form} onSubmit={pair} submitLabel="Pair tablet" local>
        <TextField
          form={form}
          name="code"
          label="Pairing code"
          inputMode="numeric"
          autoComplete="one-time-code"
          placeholder="0000 0000 0000"
          hint="An owner or manager gets one in the app, under Account, Kitchen tablets."
        />
      </Form>
      <Button label="Sign in instead" variant="quiet" onPress={() => router.replace("/sign-in")} />
    </CoverPage>
  );
}
