import { type ReactNode, useMemo } from "react";

import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useChangeProfile } from "@/lib/hooks/useChangeProfile";
import type { Basis } from "@/lib/services/estimate/basis";
import { deductionSaving, type DeductionSwitch } from "@/lib/services/estimate/what-if";
import { mayDeductTips } from "@/lib/services/federal/tips-deduction";
import { formatMoney } from "@/lib/services/money";

function savingText(basis: Basis, name: DeductionSwitch): string {
  const { soFar, projected } = deductionSaving(basis, name);
  const saves = basis.records.profile[name] ? "Saves" : "Would save";
  if (soFar === 0 && projected === 0) return `${saves} nothing on what you have logged.`;
  const pace = projected === soFar ? "" : `, and ${formatMoney(projected)} for the year at this pace`;
  return `${saves} you ${formatMoney(soFar)} so far${pace}.`;
}

interface Props {
  basis: Basis;
  name: DeductionSwitch;
  label: string;
  who: string;
  /** Why this user cannot claim it. */
  barred?: string;
}

function Deduction({ basis, name, label, who, barred }: Props): ReactNode {
  const { profile, taxYear } = basis.records;
  const changeProfile = useChangeProfile(taxYear);
  const saving = useMemo(() => savingText(basis, name), [basis, name]);
  return (
    <Card>
      <SwitchRow
        label={label}
        hint={barred ?? saving}
        value={profile[name] && !barred}
        onChange={(isOn) => changeProfile({ [name]: isOn })}
        disabled={barred !== undefined}
      />
      <Text variant="small" color="muted">
        {who}
      </Text>
    </Card>
  );
}

/** They rest on facts that the app cannot know, so each is off until the user turns it on. */
export function Deductions({ basis }: { basis: Basis }): ReactNode {
  const { filer } = basis.household;
  const whyNoTips =
    filer.profile.filingStatus === "MFS"
      ? "Not open to married people who file separately."
      : `It ended after ${filer.table.federal.tips.lastYear}.`;
  return (
    <Section label="Deductions you may get">
      <Deduction
        basis={basis}
        name="claimQbi"
        label="Business income (QBI) deduction"
        who="Most people who work for themselves qualify, drivers and couriers included. It takes up to 20% of your profit out of income tax. High earners in fields like health, law or consulting may get less."
      />
      <Deduction
        basis={basis}
        name="claimTips"
        label="Tips deduction"
        barred={mayDeductTips(filer) ? undefined : whyNoTips}
        who="For tips that customers chose to give, in a tipped job such as rideshare or delivery. The tips must show on a 1099 form, and you need a Social Security number. It lowers income tax, but not self-employment tax."
      />
    </Section>
  );
}
