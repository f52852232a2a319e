import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { useChangeProfile } from "@/lib/hooks/useChangeProfile";
import { missingLocalTax } from "@/lib/services/local/not-included";
import { localityRule } from "@/lib/services/local/places";
import type { Profile } from "@/lib/services/records/setup";

/** Stays until the user gives a place or a rate, or says that there is no such tax. */
export function LocalTaxNotice({ profile }: { profile: Profile }): ReactNode {
  const changeProfile = useChangeProfile(profile.taxYear);
  const [what] = missingLocalTax(profile) ?? [];
  if (what === undefined) return null;
  const openProfile = (): void => router.navigate({ pathname: "/profile", params: { year: profile.taxYear } });
  const rule = localityRule(profile.state);
  return rule === "none" ? (
    <Notice icon="location-outline" title="Does your area have a local tax?" text={what}>
      <Row spread>
        <Button look="link" label="Yes, enter its rate" onPress={openProfile} />
        <Button look="link" label="It has none" onPress={() => changeProfile({ localRatePercent: 0 })} />
      </Row>
    </Notice>
  ) : (
    <Notice icon="location-outline" title="Your local tax is missing" text={what}>
      <Button
        look="link"
        label={`Choose your ${rule === "search" ? "municipality" : "county"}`}
        onPress={openProfile}
      />
    </Notice>
  );
}
