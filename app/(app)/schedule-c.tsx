import { ScheduleCScreen } from "@/components/premium/ScheduleCScreen";
import { gated } from "@/components/premium/PremiumGate";

export default gated("tool", ScheduleCScreen);
