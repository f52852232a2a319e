import { CategoriesScreen } from "@/components/premium/CategoriesScreen";
import { gated } from "@/components/premium/PremiumGate";

export default gated("records", CategoriesScreen);
