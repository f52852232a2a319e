export { EditPlatformScreen as default } from "@/components/platforms/EditPlatformScreen";
