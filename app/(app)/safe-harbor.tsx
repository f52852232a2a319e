import { SafeHarborScreen } from "@/components/premium/SafeHarborScreen";
import { gated } from "@/components/premium/PremiumGate";

export default gated("tool", SafeHarborScreen);
