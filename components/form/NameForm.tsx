import type { ReactNode } from "react";
import { z } from "zod";

import { Button } from "@/components/ui/Button";
import { goBack } from "@/components/ui/Screen";
import { useSnapshot } from "@/lib/hooks/useCurrent";
import { useCommit } from "@/lib/hooks/useDatabase";
import { useDeleteNamed } from "@/lib/hooks/useDeleteNamed";
import { uniqueName } from "@/lib/services/input/fields";
import { type Setup, upsert } from "@/lib/services/records/setup";

import { TextField } from "./Fields";
import { FormScreen } from "./FormScreen";
import { type Form, useSchemaForm } from "./useSchemaForm";

type List = "platforms" | "categories";

interface Props<Name extends List> {
  list: Name;
  noun: string;
  /** A new one has an empty name. */
  record: Setup[Name][number];
  hint?: string;
}

/** Names, renames or deletes a platform or category. */
export function NameForm<Name extends List>({ list, noun, record, hint }: Props<Name>): ReactNode {
  const others = useSnapshot().setup[list].filter(({ id }) => id !== record.id);
  const commit = useCommit();
  const deleteRecord = useDeleteNamed(list);
  const isNew = record.name === "";
  const form: Form<{ name: string }> = useSchemaForm({
    schema: z.object({ name: uniqueName(others) }),
    initial: { name: record.name },
    onSave: async ({ name }) => {
      const named = { ...record, name };
      await commit({ setup: (setup) => ({ ...setup, [list]: upsert<typeof record>(setup[list], named) }) });
      form.close(goBack);
    },
  });
  const remove = async (): Promise<void> => {
    if (await deleteRecord(record)) form.close(goBack);
  };
  return (
    <FormScreen title={`${isNew ? "New" : "Edit"} ${noun}`} form={form}>
      <TextField form={form} name="name" label="Name" hint={hint} autoFocus={isNew} />
      {!isNew && <Button look="danger" icon="trash-outline" label={`Delete this ${noun}`} onPress={remove} />}
    </FormScreen>
  );
}
