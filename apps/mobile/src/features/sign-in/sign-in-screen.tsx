import { CODE_LENGTH, codeRequestSchema } from "@daybake/core/sign-in";
import { router } from "expo-router";
import Tablet from "lucide-react-native/icons/tablet";
import type { ReactNode } from "react";
import { CoverPage } from "@/ui/cover-page";
import { TextField } from "@/ui/form/fields";
import { Form } from "@/ui/form/form";
import { useForm } from "@/ui/form/use-form";
import { Row } from "@/ui/row";
import { Section } from "@/ui/section";
import { requestCode } from "./sign-in";

export function SignInScreen(): ReactNode {
  const form = useForm(codeRequestSchema, { email: "" });

  async function send({ email }: { email: string }): Promise<void> {
    await requestCode(email);
    router.push("/code");
  }

  return (
    <CoverPage tagline="How much to bake, every morning.">
      <Form form={form} onSubmit={send} submitLabel="Send code" local>
        <TextField
          form={form}
          name="email"
          label="Email"
          email
          hint={`The one on your store's staff list. We send it a ${CODE_LENGTH}-digit code.`}
        />
      </Form>
      <Section title="In the kitchen?">
        <Row icon={Tablet} title="Set up a kitchen tablet" href="/kitchen" />
      </Section>
    </CoverPage>
  );
}
