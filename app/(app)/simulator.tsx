export { SimulatorScreen as default } from "@/components/tools/SimulatorScreen";
