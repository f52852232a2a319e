import type { ReactNode } from "react";

import { ChoiceField, TextField } from "@/components/form/Fields";
import type { Form } from "@/components/form/useSchemaForm";
import { Choices } from "@/components/ui/Choices";
import { useSnapshot } from "@/lib/hooks/useCurrent";
import { type EntryValues, NEW_PLATFORM, NO_PLATFORM, platformChoice } from "@/lib/services/input/entry";
import { isSameName } from "@/lib/services/input/fields";
import { loggablePlatforms } from "@/lib/services/records/monthly-totals";

const COMMON_PLATFORMS = ["Uber", "Lyft", "DoorDash", "Uber Eats", "Instacart", "Amazon Flex", "Grubhub"];

/** The user's own platforms, then a way to add a common one or any other. */
export function PlatformField({ form }: { form: Form<EntryValues> }): ReactNode {
  const platforms = loggablePlatforms(useSnapshot().setup.platforms);
  const isEarning = form.values.kind === "earning";
  const name = isEarning ? "platform" : "costPlatform";
  const options = [
    ...(isEarning ? [] : [{ value: NO_PLATFORM, label: "None" }]),
    ...platforms.map((platform) => ({ value: platformChoice(platform.id), label: platform.name })),
    { value: NEW_PLATFORM, label: "Add new" },
  ];
  const common = COMMON_PLATFORMS.filter((known) => !platforms.some((platform) => isSameName(platform.name, known)));
  return (
    <>
      {options.length > 1 && (
        <ChoiceField form={form} name={name} label="Platform" optional={!isEarning} options={options} />
      )}
      {form.values[name] === NEW_PLATFORM && (
        <>
          <TextField form={form} name="platformName" label="Platform name" placeholder="Type it, or tap one below" />
          <Choices
            label="Common platforms"
            options={common.map((value) => ({ value, label: value }))}
            value={form.values.platformName}
            onChange={(picked) => form.set("platformName", picked)}
          />
        </>
      )}
    </>
  );
}
