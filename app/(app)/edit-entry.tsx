export { EditEntryScreen as default } from "@/components/entries/EditEntryScreen";
