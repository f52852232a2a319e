import { W4Screen } from "@/components/premium/W4Screen";
import { gated } from "@/components/premium/PremiumGate";

export default gated("tool", W4Screen);
