import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";

import { CalculationRow } from "@/components/estimate/CalculationRow";
import { NotAdvice } from "@/components/estimate/NotAdvice";
import { YearSwitch } from "@/components/profile/YearSwitch";
import { Button } from "@/components/ui/Button";
import { RuledCard } from "@/components/ui/Card";
import { Hero } from "@/components/ui/Hero";
import { Section, TwoColumns } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { EmptyCard } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { useEstimate } from "@/lib/hooks/useCurrent";
import { type Cents, formatMoneyShort } from "@/lib/services/money";
import { type SafeHarbor, safeHarbor } from "@/lib/services/premium/safe-harbor";
import type { Profile } from "@/lib/services/records/setup";
import { printFigure, printSentence } from "@/lib/services/steps/print";

import { Cautions } from "./Cautions";

const openProfile = (): void => router.navigate("/profile");
const amountText = (cents: Cents | null): string => (cents === null ? "not entered" : formatMoneyShort(cents));

function Inputs({ profile }: { profile: Profile }): ReactNode {
  return (
    <>
      <RuledCard>
        <MenuRow
          icon="create-outline"
          title={`Your ${profile.taxYear - 1} return`}
          hint={`Total tax ${amountText(profile.priorYearTax)}, AGI ${amountText(profile.priorYearAGI)}`}
          onPress={openProfile}
        />
      </RuledCard>
      {profile.filingStatus === "MFJ" && profile.spouseWithholding === null && (
        <Notice text="Does your spouse have tax taken out at work? It counts toward a joint return, and lowers what is left to pay.">
          <Button look="link" label="Enter your spouse's withholding" onPress={openProfile} />
        </Notice>
      )}
    </>
  );
}

function Amounts({ thisYearTax, required, withholding, paid, left, dates, cautions }: SafeHarbor): ReactNode {
  return (
    <>
      {thisYearTax && (
        <RuledCard>
          <CalculationRow calculation={thisYearTax} />
        </RuledCard>
      )}
      <RuledCard>
        <CalculationRow calculation={required} />
        <CalculationRow calculation={withholding} subtracted />
        <CalculationRow calculation={paid} subtracted />
        <CalculationRow calculation={left} total />
      </RuledCard>
      <Section label="Left to pay by each due date">
        <RuledCard>
          {dates.map((date) => (
            <CalculationRow
              key={date.dueOn}
              calculation={date.left}
              hint={date.isPast && date.left.result.value > 0 ? "This date has passed" : undefined}
            />
          ))}
        </RuledCard>
        <Cautions sentences={cautions} />
      </Section>
      <Text variant="small" color="muted">
        This is federal only, and it is not your whole bill. The rest is due when you file, so keep your set-aside.
      </Text>
      <NotAdvice />
    </>
  );
}

export function SafeHarborScreen(): ReactNode {
  const estimate = useEstimate();
  const { profile, taxYear } = estimate.records;
  const harbor = useMemo(() => safeHarbor(estimate), [estimate]);
  const result = harbor ? (
    <Hero
      label={`Safe harbor for ${taxYear}`}
      value={printFigure(harbor.required.result)}
      caption={[harbor.required.summary, ...(harbor.required.notes ?? [])].map(printSentence).join(" ")}
      testID="safe-harbor"
    />
  ) : (
    <EmptyCard
      icon="shield-checkmark-outline"
      title="Not known yet"
      text={`Log your ${taxYear} earnings, or enter last year's total tax.`}
    />
  );
  return (
    <Screen title="Safe harbor" headerRight={<YearSwitch />} wide>
      <TwoColumns
        first={
          <>
            {result}
            <Inputs profile={profile} />
          </>
        }
        second={harbor && <Amounts {...harbor} />}
      />
    </Screen>
  );
}
