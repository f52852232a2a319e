import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { z } from "zod";

import { TextField } from "@/components/form/Fields";
import { FormScreen } from "@/components/form/FormScreen";
import { type Form, useSchemaForm } from "@/components/form/useSchemaForm";
import { Button } from "@/components/ui/Button";
import { goBack } from "@/components/ui/Screen";
import { useSnapshot } from "@/lib/hooks/useCurrent";
import { useCommit } from "@/lib/hooks/useDatabase";
import { useDeleteNamed } from "@/lib/hooks/useDeleteNamed";
import { uniqueName } from "@/lib/services/input/fields";
import { type Platform, upsert } from "@/lib/services/records/setup";

function PlatformForm({ platform }: { platform: Platform }): ReactNode {
  const others = useSnapshot().setup.platforms.filter(({ id }) => id !== platform.id);
  const commit = useCommit();
  const deletePlatform = useDeleteNamed("platforms");
  const form: Form<{ name: string }> = useSchemaForm({
    schema: z.object({ name: uniqueName(others) }),
    initial: { name: platform.name },
    onSave: async ({ name }) => {
      await commit({ setup: (setup) => ({ ...setup, platforms: upsert(setup.platforms, { ...platform, name }) }) });
      form.close(goBack);
    },
  });
  const remove = async (): Promise<void> => {
    if (await deletePlatform(platform)) form.close(goBack);
  };
  return (
    <FormScreen title="Edit platform" form={form}>
      <TextField form={form} name="name" label="Name" />
      <Button look="danger" icon="trash-outline" label="Delete this platform" onPress={remove} />
    </FormScreen>
  );
}

export function EditPlatformScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { platforms } = useSnapshot().setup;
  // Held from the start, so that deleting it does not pull it from under the form.
  const [platform] = useState(platforms.find((known) => known.id === id));
  return platform ? <PlatformForm platform={platform} /> : <Redirect href="/platforms" />;
}
