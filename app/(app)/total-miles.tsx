import { TotalMilesScreen } from "@/components/premium/TotalMilesScreen";
import { gated } from "@/components/premium/PremiumGate";

export default gated("tool", TotalMilesScreen);
