import { EditCategoryScreen } from "@/components/premium/EditCategoryScreen";
import { gated } from "@/components/premium/PremiumGate";

export default gated("tool", EditCategoryScreen);
