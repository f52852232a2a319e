import type { ReactNode } from "react";

import { ChoiceField } from "@/components/form/Fields";
import { SearchField } from "@/components/form/SearchField";
import type { Form } from "@/components/form/useSchemaForm";
import type { Option } from "@/components/ui/Choices";
import { STATE_NAMES, type StateCode } from "@/data/schema/common";
import { isStateCode, type ProfileValues, searchStates } from "@/lib/services/input/profile";
import { findLocality, localityRule, searchLocalities } from "@/lib/services/local/places";

interface Props {
  form: Form<ProfileValues>;
  /** Onboarding leaves out a locality that Home will ask for later. */
  brief?: boolean;
}

const stateOption = (code: StateCode): Option<string> => ({ value: code, label: STATE_NAMES[code] });

const SEARCHED = {
  required: { label: "County", placeholder: "Your county, or Baltimore City" },
  prompt: { label: "County", placeholder: "Where you lived on January 1" },
  search: { label: "Municipality and school district", placeholder: "Your township, borough or city" },
};

function LocalityField({ form, brief, state }: Props & { state: StateCode }): ReactNode {
  const rule = localityRule(state);
  if (rule === "none" || (rule === "prompt" && brief)) return null;
  if (rule === "choice") {
    const options = [...searchLocalities(state, ""), { value: "", label: "Neither" }];
    return (
      <ChoiceField
        form={form}
        name="locality"
        label="Do you live in one of these cities?"
        look="list"
        options={options}
      />
    );
  }
  return (
    <SearchField
      key={state}
      form={form}
      name="locality"
      {...SEARCHED[rule]}
      hint="Local income tax depends on where you live."
      search={(query) => searchLocalities(state, query)}
      describe={(value) => (value ? findLocality(state, value) : undefined)}
    />
  );
}

export function PlaceFields({ form, brief }: Props): ReactNode {
  const { state } = form.values;
  const forgetOldPlace = (): void => {
    form.set("locality", "");
    form.set("localRatePercent", "");
  };
  return (
    <>
      <SearchField
        form={form}
        name="state"
        label="State"
        placeholder="Where you live"
        search={(query) => searchStates(query).map(stateOption)}
        describe={(code) => (isStateCode(code) ? stateOption(code) : undefined)}
        onPick={forgetOldPlace}
      />
      {isStateCode(state) && <LocalityField form={form} brief={brief} state={state} />}
    </>
  );
}
