export { DeadlineScreen as default } from "@/components/payments/DeadlineScreen";
