export { TotalsScreen as default } from "@/components/payments/TotalsScreen";
