export { PlatformsScreen as default } from "@/components/platforms/PlatformsScreen";
