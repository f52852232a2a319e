import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { confirm } from "@/lib/store/feedback";

import type { Form } from "./useSchemaForm";

export function SaveButton<Values>({ form, label = "Save" }: { form: Form<Values>; label?: string }): ReactNode {
  return (
    <>
      {form.problem !== null && (
        <Text role="alert" variant="smallStrong" color="danger">
          {form.problem}
        </Text>
      )}
      <Button label={label} busy={form.isSaving} onPress={form.submit} />
    </>
  );
}

interface Props<Values> {
  title: string;
  form: Form<Values>;
  saveLabel?: string;
  children: ReactNode;
}

/** A screen with its Save button above the keyboard. It asks before typed input is lost. */
export function FormScreen<Values>({ title, form, saveLabel, children }: Props<Values>): ReactNode {
  const navigation = useNavigation();
  usePreventRemove(form.isChanged, async ({ data }) => {
    const mayLeave =
      form.isClosed() ||
      (await confirm({
        title: "Leave without saving?",
        message: "What you typed will be lost.",
        action: "Discard",
        cancelLabel: "Keep editing",
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return (
    <Screen title={title} footer={<SaveButton form={form} label={saveLabel} />}>
      {children}
    </Screen>
  );
}
