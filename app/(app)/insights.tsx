import { InsightsScreen } from "@/components/premium/InsightsScreen";
import { gated } from "@/components/premium/PremiumGate";

export default gated("tool", InsightsScreen);
