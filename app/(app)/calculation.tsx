export { CalculationScreen as default } from "@/components/estimate/CalculationScreen";
