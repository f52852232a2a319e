import { MileageLogScreen } from "@/components/premium/MileageLogScreen";
import { gated } from "@/components/premium/PremiumGate";

export default gated("records", MileageLogScreen);
