import { router } from "expo-router";
import type { ReactNode } from "react";

import { RuledCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { formatDay } from "@/lib/services/calendar";
import { describeProfile } from "@/lib/services/estimate/describe-profile";
import type { YearRecords } from "@/lib/services/records/years";

export function ProfileRow({ records: { profile, taxYear } }: { records: YearRecords }): ReactNode {
  return (
    <MenuRow
      icon="person-outline"
      title="Tax profile"
      hint={describeProfile(profile)}
      onPress={() => router.navigate({ pathname: "/profile", params: { year: taxYear } })}
    />
  );
}

/** The way to one year's profile and job, whether or not that year is active. */
export function HouseholdRows({ records }: { records: YearRecords }): ReactNode {
  const { job, taxYear } = records;
  return (
    <RuledCard>
      <ProfileRow records={records} />
      <MenuRow
        icon="briefcase-outline"
        title="W-2 job"
        hint={
          job ? `Pay stub of ${formatDay(job.asOf)}` : `None added for ${taxYear}. Wages can raise the tax on gig pay.`
        }
        onPress={() => router.navigate({ pathname: "/job", params: { year: taxYear } })}
      />
    </RuledCard>
  );
}
