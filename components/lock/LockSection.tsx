import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Layout";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useLockSetting } from "@/lib/hooks/useAppLock";

export function LockSection(): ReactNode {
  const { isOn, obstacle, setLock } = useLockSetting();
  return (
    <Section label="Privacy">
      <Card>
        <SwitchRow
          label="App lock"
          hint="Ask for your face, fingerprint or passcode each time the app opens."
          value={isOn}
          onChange={setLock}
          disabled={!isOn && obstacle !== null}
        />
        {!isOn && obstacle && <Text variant="small">{obstacle}</Text>}
      </Card>
    </Section>
  );
}
