import type { ReactNode } from "react";

import { LogButton, openLog } from "@/components/entries/LogButton";
import { NextPayment } from "@/components/payments/NextPayment";
import { YearSwitch } from "@/components/profile/YearSwitch";
import { Button } from "@/components/ui/Button";
import { Row, Section, TwoColumns } from "@/components/ui/Layout";
import { Screen } from "@/components/ui/Screen";
import { EmptyCard } from "@/components/ui/States";
import { useEstimate } from "@/lib/hooks/useCurrent";

import { FigureTile } from "./FigureTile";
import { HomeNotices } from "./HomeNotices";
import { Pace } from "./Pace";
import { SetAsideCard } from "./SetAsideCard";

export function HomeScreen(): ReactNode {
  const estimate = useEstimate();
  const { lines, records, profit, household } = estimate;
  const isEmpty = profit.totals.entries === 0;

  const figures = (
    <>
      <Section label={household.filer.yearEnded ? `All of ${records.taxYear}` : `${records.taxYear} so far`}>
        <Row wrap gap={10}>
          <FigureTile calculation={lines.gross} edge="strong" />
          <FigureTile calculation={lines.netProfit} edge="gold" />
          <FigureTile calculation={lines.expenses} edge="chartGray" />
          <FigureTile calculation={lines.mileage} edge="chartGray" />
          <FigureTile calculation={lines.payments} label="Tax paid so far" edge="chartGreen" />
        </Row>
      </Section>
      <Pace estimate={estimate} />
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
          </>
        }
        second={!isEmpty && figures}
      />
    </Screen>
  );
}
