import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Choices, OptionText } from "@/components/ui/Choices";
import { Hero } from "@/components/ui/Hero";
import { Icon } from "@/components/ui/Icon";
import { Row, Section, TwoColumns } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { goBack, Screen } from "@/components/ui/Screen";
import { EmptyCard, Loading } from "@/components/ui/States";
import { Text } from "@/components/ui/Text";
import { type PlanOffer, type StoreOutcome, storeWarning, usePlans, useStoreRequest } from "@/lib/hooks/useBilling";
import { usePremium } from "@/lib/hooks/usePremium";
import { PLAN_WORDS } from "@/lib/services/premium/entitlement";
import type { Plan } from "@/lib/services/records/device-state";

import { FEATURES } from "./features";

const RENEWAL_TERMS =
  "Your store account is charged when you confirm. The plan renews by itself at the same price each period, unless you cancel at least 24 hours before the period ends. Cancel any time in your store account. If Premium ends, you keep all your data.";

const OUTCOME_NOTICES: Partial<Record<StoreOutcome, string>> = {
  pending: "Your purchase is waiting for the store's approval. Premium starts by itself once it goes through.",
  nothingToRestore: "The store has no active subscription for this account.",
};

function Unreachable({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Notice
      isError
      title="Can't reach the store"
      text="Check your connection and try again. Your plan has not changed."
    >
      {children}
    </Notice>
  );
}

function Offers(): ReactNode {
  const plans = usePlans();
  const request = useStoreRequest();
  const [chosen, setChosen] = useState<Plan>("yearly");
  const offers = plans.data ?? [];
  const offer = offers.find(({ plan }) => plan === chosen) ?? offers[0];
  const priceOf = ({ plan, price }: PlanOffer): string => `${price} a ${PLAN_WORDS[plan].period}`;
  const notice = request.data && OUTCOME_NOTICES[request.data];
  const retry = (): void => {
    request.reset();
    void plans.refetch();
  };

  return (
    <>
      {storeWarning !== null && <Notice icon="flask-outline" text={storeWarning} />}
      {plans.isFetching && <Loading />}
      {offer && (
        <>
          <Choices
            label="Plan"
            look="list"
            options={offers.map((each) => ({
              value: each.plan,
              label: PLAN_WORDS[each.plan].name,
              detail: priceOf(each),
            }))}
            value={offer.plan}
            onChange={setChosen}
          />
          <Button
            label={`Subscribe for ${priceOf(offer)}`}
            busy={request.isPending && request.variables !== "restore"}
            disabled={request.isPending}
            onPress={() => request.mutate(offer.plan)}
          />
        </>
      )}
      {(request.isError || (plans.isError && !plans.isFetching)) && (
        <Unreachable>{!offer && <Button look="link" label="Try again" onPress={retry} />}</Unreachable>
      )}
      {notice && <Notice text={notice} />}
      <Button
        look="secondary"
        label="Restore purchase"
        busy={request.isPending && request.variables === "restore"}
        disabled={request.isPending}
        onPress={() => request.mutate("restore")}
      />
      <Text variant="small" color="muted">
        {RENEWAL_TERMS}
      </Text>
    </>
  );
}

function Included(): ReactNode {
  return (
    <Section label="What you get">
      <Card>
        {Object.values(FEATURES).map(({ icon, title, hint }) => (
          <Row key={title}>
            <Icon name={icon} color="accent" />
            <OptionText option={{ value: title, label: title, detail: hint }} isChosen />
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function PaywallScreen(): ReactNode {
  const { isPremium } = usePremium();
  const offer = (
    <>
      <Hero
        label="Premium"
        value="Be ready at filing time"
        caption="The calculator, your set-aside and reminders are always free."
      />
      <Offers />
    </>
  );
  const thanks = (
    <EmptyCard
      icon="checkmark-circle-outline"
      title="Premium is active"
      text={storeWarning ?? "Every tool is unlocked."}
    >
      <Button label="Continue" onPress={goBack} />
    </EmptyCard>
  );
  return (
    <Screen title="Premium" wide>
      <TwoColumns first={isPremium ? thanks : offer} second={<Included />} />
    </Screen>
  );
}
