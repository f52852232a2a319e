import { router } from "expo-router";
import type { ReactNode } from "react";

import { LogButton, openLog } from "@/components/entries/LogButton";
import { NextPayment } from "@/components/payments/NextPayment";
import { YearSwitch } from "@/components/profile/YearSwitch";
import { Button } from "@/components/ui/Button";
import { RuledCard } from "@/components/ui/Card";
import { Section, TwoColumns } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import { Screen } from "@/components/ui/Screen";
import { EmptyCard } from "@/components/ui/States";
import { useEstimate } from "@/lib/hooks/useCurrent";

import { FigureTile, Tiles } from "./FigureTile";
import { HomeNotices } from "./HomeNotices";
import { Pace } from "./Pace";
import { SetAsideCard } from "./SetAsideCard";

export function HomeScreen(): ReactNode {
  const estimate = useEstimate();
  const { lines, records, profit, household } = estimate;
  const isEmpty = profit.totals.entries === 0;

  const jobPrompt = !records.job && (
    <RuledCard>
      <MenuRow
        icon="briefcase-outline"
        title="Also have a W-2 job?"
        hint="Add it, because wages change the tax on gig pay."
        onPress={() => router.navigate("/job")}
      />
    </RuledCard>
  );
  const figures = (
    <>
      <Section label={household.filer.yearEnded ? `All of ${records.taxYear}` : `${records.taxYear} so far`}>
        <Tiles>
          <FigureTile calculation={lines.gross} edge="strong" />
          <FigureTile calculation={lines.netProfit} edge="gold" />
          <FigureTile calculation={lines.expenses} edge="chartGray" />
          <FigureTile calculation={lines.mileage} edge="chartGray" />
          <FigureTile calculation={lines.payments} label="Tax paid so far" edge="chartGreen" />
        </Tiles>
      </Section>
      <Pace estimate={estimate} />
      {jobPrompt}
    </>
  );
  return (
    <Screen title="Set Aside" kind="tab" wide={!isEmpty} headerRight={<YearSwitch />} floating={<LogButton />}>
      <TwoColumns
        first={
          <>
            <NextPayment />
            {isEmpty ? (
              <EmptyCard
                icon="cash-outline"
                title="Log your first earning"
                text={`Add what gig work paid you in ${records.taxYear}, and see right away how much to set aside for tax.`}
              >
                <Button label="Log an earning" icon="add" onPress={openLog} />
              </EmptyCard>
            ) : (
              <SetAsideCard estimate={estimate} />
            )}
            <HomeNotices estimate={estimate} />
            {isEmpty && jobPrompt}
          </>
        }
        second={!isEmpty && figures}
      />
    </Screen>
  );
}
