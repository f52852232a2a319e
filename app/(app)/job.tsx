export { JobScreen as default } from "@/components/profile/JobScreen";
