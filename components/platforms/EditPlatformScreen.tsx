import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { NameForm } from "@/components/form/NameForm";
import { useSnapshot } from "@/lib/hooks/useCurrent";

export function EditPlatformScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { platforms } = useSnapshot().setup;
  // Held from the start, so that deleting it does not pull it from under the form.
  const [platform] = useState(platforms.find((known) => known.id === id));
  return platform ? <NameForm list="platforms" noun="platform" record={platform} /> : <Redirect href="/platforms" />;
}
